from apiflask import APIBlueprint

from hotwell.accounts.authentication import get_current_session, token_auth
from hotwell.database import db
from hotwell.errors import ForbiddenError
from hotwell.notifications import preferences, tokens
from hotwell.notifications.models import NotificationKind
from hotwell.notifications.schemas import (
    NotificationPreferences,
    PushTokenRegistration,
    TestNotificationRequest,
)
from hotwell.notifications.service import Notification, notify_users
from hotwell.rate_limits import enforce_rate_limit

TEST_LIMIT_PER_USER = "10/minute"

blueprint = APIBlueprint("notifications", __name__, url_prefix="/me")


@blueprint.post("/push-tokens")
@blueprint.auth_required(token_auth)
@blueprint.input(PushTokenRegistration, arg_name="body")
@blueprint.output({}, status_code=204)
def register_push_token(body: PushTokenRegistration) -> str:
    """Set the push token of the caller's session."""
    tokens.register_token(get_current_session().id, body)
    db.session.commit()
    return ""


@blueprint.delete("/push-tokens")
@blueprint.auth_required(token_auth)
@blueprint.output({}, status_code=204)
def delete_push_token() -> str:
    """Delete the push token of the caller's session."""
    tokens.delete_session_token(get_current_session().id)
    db.session.commit()
    return ""


@blueprint.post("/notifications")
@blueprint.auth_required(token_auth)
@blueprint.input(TestNotificationRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def send_test_notification(body: TestNotificationRequest) -> str:
    """Queue a notification for the caller's own phones."""
    if body.user_id != get_current_session().user_id:
        raise ForbiddenError("userId must be the caller's own ID")
    enforce_rate_limit(TEST_LIMIT_PER_USER, "test-notification", body.user_id)
    notification = Notification(
        NotificationKind.TEST, None, body.route, lambda _language: (body.title, body.body)
    )
    notify_users(notification, [body.user_id])
    db.session.commit()
    return ""


@blueprint.get("/notification-preferences")
@blueprint.auth_required(token_auth)
@blueprint.output(NotificationPreferences)
def get_notification_preferences() -> NotificationPreferences:
    return preferences.read_preferences(get_current_session().user_id)


@blueprint.put("/notification-preferences")
@blueprint.auth_required(token_auth)
@blueprint.input(NotificationPreferences, arg_name="body")
@blueprint.output(NotificationPreferences)
def set_notification_preferences(body: NotificationPreferences) -> NotificationPreferences:
    preferences.write_preferences(get_current_session().user_id, body)
    db.session.commit()
    return body
