from hotwell.notifications.push_sender import PushSender


def create_push_sender() -> PushSender:
    return object()
