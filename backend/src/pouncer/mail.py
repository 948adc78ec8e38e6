from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import unquote

import aiosmtplib
from email_validator import validate_email

from pouncer.config import Settings, is_private_host

SMTP_TIMEOUT_SECONDS = 20


async def send_mail(settings: Settings, recipient: str, subject: str, body: str) -> None:
    sender = Address(settings.mail_from.name, addr_spec=settings.mail_from.email)
    message = EmailMessage()
    message["From"] = sender
    # The ASCII form of an internationalized domain also works on servers without SMTPUTF8.
    message["To"] = validate_email(recipient, check_deliverability=False).ascii_email or recipient
    message["Subject"] = subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender.domain)
    message.set_content(body)

    url = settings.smtp_url
    host = (url.host or "").strip("[]")
    uses_implicit_tls = url.scheme == "smtps"
    allows_plain_text = is_private_host(host) and not url.username
    await aiosmtplib.send(
        message,
        hostname=host,
        port=url.port,
        username=url.username and unquote(url.username),
        password=url.password and unquote(url.password),
        use_tls=uses_implicit_tls,
        start_tls=not (uses_implicit_tls or allows_plain_text),
        timeout=SMTP_TIMEOUT_SECONDS,
    )
