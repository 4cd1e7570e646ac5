import socket
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from hotwell.mail.smtp import SmtpSender
from hotwell.settings import SmtpSettings


class Inbox:
    def __init__(self, port):
        self.port = port
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def create_sender(port, **settings):
    defaults = {"smtp_security": "none", "mail_sender": "hotwell@example.com"}
    return SmtpSender(SmtpSettings(smtp_host="127.0.0.1", smtp_port=port, **defaults | settings))


@contextmanager
def start_smtp_server(port=None, **options):
    inbox = Inbox(port or find_free_port())
    controller = Controller(inbox, "127.0.0.1", inbox.port, ready_timeout=30, **options)
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
