"""A stand-in for the mail-to-SMS gateway. It keeps each phone's messages in Redis."""

import os
import re
from email import message_from_bytes, policy
from threading import Event
from typing import cast

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from redis import Redis

from dev.stack.environment import REDIS_URL
from dev.stack.serving import build_argument_parser

MESSAGE_LIFETIME_SECONDS = 24 * 60 * 60
CODE_PATTERN = re.compile(r"\b[0-9]{6}\b")


class SmsInbox:
    def __init__(self, redis_namespace: str) -> None:
        self.key_prefix = f"{redis_namespace}:sms"
        self.redis = Redis.from_url(REDIS_URL, decode_responses=True)

    def list_phones(self) -> list[str]:
        """Return the numbers that have a message, most recent recipient first."""
        keys = self.redis.scan_iter(f"{self.key_prefix}:+*", count=1000)
        return [key.rpartition(":")[2] for key in sorted(keys, key=self.redis.pttl, reverse=True)]

    def list_messages(self, phone: str) -> list[str]:
        """Return the texts sent to the E.164 number `phone`, newest first."""
        return cast(list[str], self.redis.lrange(f"{self.key_prefix}:{phone}", 0, -1))

    def find_latest_code(self, phone: str) -> str | None:
        matches = (CODE_PATTERN.search(text) for text in self.list_messages(phone))
        return next((match[0] for match in matches if match), None)

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802 (aiosmtpd's hook name)
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text = message.get_content().replace("\r\n", "\n").strip()
        for recipient in envelope.rcpt_tos:
            key = f"{self.key_prefix}:+{recipient.partition('@')[0]}"
            self.redis.lpush(key, text)
            self.redis.expire(key, MESSAGE_LIFETIME_SECONDS)
        return "250 OK"


if __name__ == "__main__":
    arguments = build_argument_parser(__doc__).parse_args()
    Controller(SmsInbox(os.environ["REDIS_NAMESPACE"]), arguments.host, arguments.port).start()
    Event().wait()
