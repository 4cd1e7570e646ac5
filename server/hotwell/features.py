from hotwell.accounts.feature import ACCOUNTS
from hotwell.adapters.feature import ADAPTERS
from hotwell.advice.feature import ADVICE
from hotwell.away.feature import AWAY
from hotwell.commands.feature import COMMANDS
from hotwell.heaters.feature import HEATERS
from hotwell.homecoming.feature import HOMECOMING
from hotwell.household.feature import HOUSEHOLD
from hotwell.mail.feature import MAIL
from hotwell.notifications.feature import NOTIFICATIONS
from hotwell.operations.feature import OPERATIONS
from hotwell.reservations.feature import RESERVATIONS
from hotwell.solar.feature import SOLAR
from hotwell.support.feature import SUPPORT
from hotwell.usage.feature import USAGE
from hotwell.watch_over.feature import WATCH_OVER

# Jobs run in this order when the clock is moved, so delivery comes last.
FEATURES = (
    ACCOUNTS,
    ADAPTERS,
    HEATERS,
    COMMANDS,
    HOUSEHOLD,
    AWAY,
    RESERVATIONS,
    USAGE,
    ADVICE,
    SOLAR,
    HOMECOMING,
    WATCH_OVER,
    SUPPORT,
    OPERATIONS,
    NOTIFICATIONS,
    MAIL,
)
