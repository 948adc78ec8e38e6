import re
from email import message_from_bytes, policy

from tests.support.network import wait_until


class MailSink:
    """An aiosmtpd handler that keeps the messages it receives."""

    def __init__(self):
        self.url = None
        self.messages = []
        self.recipients = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        self.recipients += envelope.rcpt_tos
        return "250 OK"

    async def wait_for_code(self):
        """Return the reset code in the newest message."""
        await wait_until(lambda: self.messages)
        return re.search(r"\d{8}", self.messages[-1].get_content()).group()
