from hotwell.accounts.feature import ACCOUNTS
from hotwell.adapters.feature import ADAPTERS
from hotwell.commands.feature import COMMANDS
from hotwell.heaters.feature import HEATERS
from hotwell.mail.feature import MAIL

# Jobs run in this order when the clock is moved, so delivery comes last.
FEATURES = (ACCOUNTS, ADAPTERS, HEATERS, COMMANDS, MAIL)
