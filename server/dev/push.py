from apiflask import APIBlueprint

blueprint = APIBlueprint("dev_push", __name__, url_prefix="/dev")


class RecordingPushSender:
    pass
