from datetime import UTC, datetime, timedelta

from dev.forecast import FakeForecastSource
from dev.push import RecordingPushSender
from hotwell.services import Services

# Noon in Asia/Tokyo, the zone of the test household.
START_TIME = datetime(2027, 1, 11, 3, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.now = START_TIME

    def get_now(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


class FakeServices:
    def __init__(self):
        self.clock = FakeClock()
        self.sent_mail = []
        self.mail_error = None
        self.push_sender = RecordingPushSender()
        self.forecast_source = FakeForecastSource()

    def create_services(self):
        return Services(
            get_now=self.clock.get_now,
            send_mail=self._send_mail,
            push_sender=self.push_sender,
            forecast_source=self.forecast_source,
        )

    def _send_mail(self, mail):
        if self.mail_error:
            raise self.mail_error
        self.sent_mail.append(mail)
