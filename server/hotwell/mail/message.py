from hotwell_adapter.camel_model import CamelModel


class MailMessage(CamelModel):
    recipient: str
    subject: str
    text: str
    html: str | None = None
    reply_to: str | None = None
