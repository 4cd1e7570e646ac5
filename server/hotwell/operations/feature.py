from hotwell.feature import Feature, Job
from hotwell.operations.phone_sockets import close_revoked_sockets
from hotwell.operations.retention import delete_expired_rows
from hotwell.operations.routes import blueprint

OPERATIONS = Feature(
    blueprint=blueprint,
    jobs=[
        Job(close_revoked_sockets, interval_seconds=15),
        Job(delete_expired_rows, interval_seconds=3600),
    ],
)
