import smtplib
import ssl
from typing import cast

from flask_mail import BadHeaderError, Connection, Mail, Message

from hotwell.mail.message import MailMessage
from hotwell.outbox.errors import PermanentDeliveryError, TemporaryDeliveryError
from hotwell.settings import SmtpSettings


class _VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts any certificate."""

    def __init__(self, host: str, settings: SmtpSettings) -> None:
        super().__init__(cast(Mail, Mail().init_mail({})))
        self._host = host
        self._settings = settings

    def configure_host(self) -> smtplib.SMTP:
        settings = self._settings
        address = (self._host, settings.smtp_port)
        timeout = settings.smtp_timeout_seconds
        context = ssl.create_default_context()
        client: smtplib.SMTP
        if settings.smtp_security == "tls":
            client = smtplib.SMTP_SSL(*address, timeout=timeout, context=context)
        else:
            client = smtplib.SMTP(*address, timeout=timeout)
        if settings.smtp_security == "starttls":
            client.starttls(context=context)
        if settings.smtp_username and settings.smtp_password:
            client.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        return client


class SmtpSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    def send_mail(self, mail: MailMessage) -> None:
        """Errors carry only a type or status, since SMTP replies can quote an address."""
        if self._settings.smtp_host is None or self._settings.mail_sender is None:
            raise TemporaryDeliveryError("SMTP_HOST and MAIL_SENDER must be set to send mail")
        message = Message(
            subject=mail.subject,
            sender=self._settings.mail_sender,
            recipients=[mail.recipient],
            reply_to=mail.reply_to,
            body=mail.text,
            html=mail.html,
        )
        try:
            with _VerifiedConnection(self._settings.smtp_host, self._settings) as connection:
                connection.send(message)
        except smtplib.SMTPRecipientsRefused as error:
            status = min(code for code, _ in error.recipients.values())
            error_class = PermanentDeliveryError if status >= 500 else TemporaryDeliveryError
            raise error_class(f"The recipient was refused with status={status}") from error
        except (BadHeaderError, UnicodeError) as error:
            raise PermanentDeliveryError(type(error).__name__) from error
        except OSError as error:
            raise TemporaryDeliveryError(type(error).__name__) from error
