import pytest
from aiosmtpd.controller import Controller

from dev.stack.smtp_inbox import SmsInbox


@pytest.fixture(scope="session")
def sms_inbox(stack):
    """The mail-to-SMS gateway: `sms_inbox.list_messages(phone)`, `.find_latest_code(phone)`."""
    inbox = SmsInbox(stack.redis_namespace)
    controller = Controller(inbox, "127.0.0.1", stack.ports.smtp)
    controller.start()
    yield inbox
    controller.stop()
