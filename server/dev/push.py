from typing import Any, cast

from apiflask import APIBlueprint

from hotwell.notifications.push_sender import PushMessage
from hotwell.services import get_services

blueprint = APIBlueprint("dev_push", __name__, url_prefix="/dev")


class RecordingPushSender:
    def __init__(self) -> None:
        self.sent_messages: list[PushMessage] = []

    def send_push(self, message: PushMessage) -> None:
        self.sent_messages.append(message)


@blueprint.get("/notifications")
def list_notifications() -> dict[str, Any]:
    """List the recorded sends, oldest first; a notification has one for each registered phone."""
    sender = cast(RecordingPushSender, get_services().push_sender)
    return {
        "items": [
            {
                "id": message.id,
                "token": message.token,
                "userId": message.user_id,
                "title": message.title,
                "body": message.body,
                "route": message.route,
            }
            for message in sender.sent_messages
        ]
    }
