from threading import Barrier, Event, Thread

import pytest
from sqlalchemy import delete, update

from hotwell.database import db
from hotwell.heaters.access import Permission
from hotwell.heaters.models import Heater, Membership
from hotwell.localization import LocalizedText
from hotwell.notifications.delivery import (
    deliver_due_apns_pushes,
    deliver_due_fcm_pushes,
)
from hotwell.notifications.push_sender import RejectedTokenError, UnregisteredTokenError
from hotwell.notifications.service import (
    Notification,
    NotificationKind,
    notify_household,
    push_undelivered,
)
from hotwell.outbox.errors import PermanentDeliveryError, TemporaryDeliveryError
from tests.support.households import PASSWORD, ApiUser, run_concurrently
from tests.support.push import fail_pushes, list_pushes, mute_notifications, register_push_token

TITLE = LocalizedText(en="Ready", ja="準備完了")
OUTAGE = TemporaryDeliveryError("The service is down")


@pytest.fixture
def notify(app, household):
    register_push_token(household.owner)
    mute_notifications(household.owner, "heaterOffline")

    def notify_members(permission=Permission.VIEW):
        with app.app_context():
            notification = Notification(
                NotificationKind.BATH_READY,
                db.session.get(Heater, household.heater_id),
                "Home?fillBath=1",
                lambda language: (TITLE.format_in(language), "Body"),
            )
            notify_household(notification, permission)
            db.session.commit()

    return notify_members


@pytest.fixture
def undelivered():
    pushes = []

    def record_push(push):
        pushes.append(push)

    with push_undelivered.connected_to(record_push):
        yield pushes


def add_phone(user, platform):
    body = {"email": user.email, "password": PASSWORD}
    session = user.app.test_client().post("/auth/login", json=body).json
    return register_push_token(ApiUser(user.app, session), platform)


def run_in_context(app, job):
    with app.app_context():
        job(None)


def test_push_has_the_users_language_and_the_heater_id(household, notify, fakes, run_jobs):
    household.owner.patch("/me", {"language": "ja"})
    notify()
    run_jobs()
    assert [(push.title, push.route) for push in list_pushes(fakes)] == [
        ("準備完了", f"Home?fillBath=1&heaterId={household.heater_id}")
    ]


def test_muted_kind_is_not_sent(household, notify, fakes, run_jobs):
    mute_notifications(household.owner, "bathReady")
    notify()
    run_jobs()
    assert list_pushes(fakes) == []


def test_member_without_the_permission_is_not_notified(household, notify, fakes, run_jobs):
    register_push_token(household.add_member("watcher", is_operation_granted=False))
    notify(Permission.OPERATE)
    run_jobs()
    assert [str(push.user_id) for push in list_pushes(fakes)] == [household.owner.id]


@pytest.mark.parametrize("error", [OUTAGE, RuntimeError("unexpected")])
def test_push_is_delivered_once_after_an_outage(error, notify, fakes, clock, run_jobs):
    notify()
    with fail_pushes(fakes, error):
        run_jobs()
    for _ in range(2):
        clock.advance(minutes=5)
        run_jobs()
    assert len(list_pushes(fakes)) == 1


def test_expired_push_is_reported_and_not_delivered(notify, undelivered, fakes, clock, run_jobs):
    notify()
    with fail_pushes(fakes, OUTAGE):
        run_jobs()
    clock.advance(hours=1)
    run_jobs()
    assert list_pushes(fakes) == []
    assert [push.title for push in undelivered] == ["Ready"]


def test_removed_member_gets_no_queued_push(app, household, notify, undelivered, fakes, run_jobs):
    member = household.add_member()
    register_push_token(member)
    notify()
    with app.app_context():
        db.session.execute(delete(Membership).filter_by(user_id=member.id))
        db.session.commit()
    run_jobs()
    assert list_pushes(fakes, member) == []
    assert undelivered == []


def test_permission_is_checked_again_at_delivery(app, household, notify, fakes, run_jobs):
    watcher = household.add_member("watcher")
    register_push_token(watcher)
    notify(Permission.OPERATE)
    with app.app_context():
        db.session.execute(
            update(Membership).filter_by(user_id=watcher.id).values(is_operation_granted=False)
        )
        db.session.commit()
    run_jobs()
    assert list_pushes(fakes, watcher) == []


def test_signed_out_phone_gets_no_queued_push(household, notify, fakes, run_jobs):
    notify()
    household.owner.post("/auth/logout")
    run_jobs()
    assert list_pushes(fakes) == []


@pytest.mark.parametrize("error", [UnregisteredTokenError("gone"), RejectedTokenError("invalid")])
def test_refused_token_is_not_used_again(error, notify, fakes, run_jobs):
    notify()
    with fail_pushes(fakes, error):
        run_jobs()
    notify()
    run_jobs()
    assert list_pushes(fakes) == []


def test_token_registered_after_it_was_unregistered_is_kept(
    household, notify, fakes, clock, run_jobs
):
    error = UnregisteredTokenError("gone", unregistered_at=clock.now)
    clock.advance(seconds=1)
    register_push_token(household.owner)
    notify()
    with fail_pushes(fakes, error):
        run_jobs()
    notify()
    run_jobs()
    assert len(list_pushes(fakes)) == 1


def test_failure_on_every_phone_is_reported_once(household, notify, undelivered, fakes, run_jobs):
    add_phone(household.owner, "ios")
    add_phone(household.owner, "android")
    notify()
    with fail_pushes(fakes, PermanentDeliveryError("refused")):
        run_jobs()
    assert len(undelivered) == 1


def test_failure_on_one_of_two_phones_is_not_reported(app, household, notify, undelivered, fakes):
    add_phone(household.owner, "android")
    notify()
    with fail_pushes(fakes, PermanentDeliveryError("refused")):
        run_in_context(app, deliver_due_apns_pushes)
    run_in_context(app, deliver_due_fcm_pushes)
    assert (len(list_pushes(fakes)), undelivered) == (1, [])


def test_concurrent_jobs_deliver_each_push_once(app, notify, fakes):
    for _ in range(10):
        notify()
    run_concurrently(lambda _index: run_in_context(app, deliver_due_apns_pushes), 4)
    assert len({push.id for push in list_pushes(fakes)}) == len(list_pushes(fakes)) == 10


def test_pushes_are_sent_concurrently(notify, fakes, run_jobs, monkeypatch):
    barrier = Barrier(5, timeout=20)
    arrival_indexes = []
    monkeypatch.setattr(
        fakes.push_sender, "send_push", lambda _push: arrival_indexes.append(barrier.wait())
    )
    for _ in range(barrier.parties):
        notify()
    run_jobs()
    assert len(arrival_indexes) == barrier.parties


def test_stalled_service_delays_no_request_and_no_other_service(
    app, household, notify, fakes, monkeypatch
):
    stalled, resumed = Event(), Event()
    record_push = fakes.push_sender.send_push

    def stall_ios(push):
        if push.platform == "ios":
            stalled.set()
            resumed.wait(60)
        record_push(push)

    monkeypatch.setattr(fakes.push_sender, "send_push", stall_ios)
    add_phone(household.owner, "android")
    notify()
    job = Thread(target=run_in_context, args=(app, deliver_due_apns_pushes))
    job.start()
    stalled.wait(60)
    run_in_context(app, deliver_due_fcm_pushes)
    status_code = household.owner.post("/auth/logout").status_code
    platforms = [push.platform for push in list_pushes(fakes)]
    resumed.set()
    job.join()
    assert (platforms, status_code) == (["android"], 204)


def test_outcomes_are_recorded_although_a_receiver_raises(notify, fakes, run_jobs):
    def raise_error(_push):
        raise RuntimeError("unexpected")

    notify()
    notify()
    with (
        push_undelivered.connected_to(raise_error),
        fail_pushes(fakes, PermanentDeliveryError("refused")),
    ):
        run_jobs()
    fakes.clock.advance(minutes=5)
    run_jobs()
    assert list_pushes(fakes) == []
