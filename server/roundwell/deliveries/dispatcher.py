"""Sends due deliveries with one task per recipient, so that a slow one delays only itself."""

import asyncio
from collections.abc import Mapping
from uuid import UUID

import structlog

from roundwell.deliveries import queue
from roundwell.deliveries.models import Delivery, DeliveryTopic, SendStatus
from roundwell.deliveries.sender import Sender, SendFailure
from roundwell.deliveries.service import DeliveryListener
from roundwell.errors import DatabaseUnavailableError

# Together shorter than what an attempt leaves of its lease.
RECORD_RETRY_COUNT = 30
RECORD_RETRY_DELAY_SECONDS = 1

logger = structlog.get_logger()


class Dispatcher:
    def __init__(self, sender: Sender, listeners: Mapping[DeliveryTopic, DeliveryListener]) -> None:
        self.sender = sender
        self.session_factory = sender.session_factory
        self.clock = sender.clock
        self.listeners = listeners
        self.tasks_by_recipient: dict[UUID | None, asyncio.Task[None]] = {}
        self.is_stopping = False

    async def start_due_deliveries(self) -> None:
        """Return without waiting for any recipient."""
        async with self.session_factory() as session:
            recipient_ids = await queue.list_due_recipients(session, now=self.clock())
        for recipient_id in recipient_ids:
            if recipient_id not in self.tasks_by_recipient:
                task = asyncio.create_task(self.drain_recipient(recipient_id))
                self.tasks_by_recipient[recipient_id] = task

    async def wait_until_idle(self) -> None:
        await asyncio.gather(*self.tasks_by_recipient.values())

    async def stop(self) -> None:
        """Finish the attempts in progress and start no more."""
        self.is_stopping = True
        await self.wait_until_idle()

    async def drain_recipient(self, recipient_id: UUID | None) -> None:
        try:
            while not self.is_stopping and (deliveries := await self.claim_batch(recipient_id)):
                await asyncio.gather(*map(self.attempt_delivery, deliveries))
        except Exception:
            logger.exception("delivery_claim_failed")
        finally:
            del self.tasks_by_recipient[recipient_id]

    async def claim_batch(self, recipient_id: UUID | None) -> list[Delivery]:
        async with self.session_factory.begin() as session:
            return await queue.claim_deliveries(
                session, recipient_id=recipient_id, now=self.clock()
            )

    async def attempt_delivery(self, delivery: Delivery) -> None:
        log = logger.bind(
            delivery_id=str(delivery.id), topic=delivery.topic, attempt=delivery.attempt_count
        )
        try:
            failure = await self.sender.send_delivery(delivery)
            await self.record_attempt_with_retries(delivery, failure)
        except Exception:
            # The delivery is due again when its lease ends.
            log.exception("delivery_interrupted")
            return
        if failure:
            log.warning("delivery_failed", reason=failure.reason)
        else:
            log.info("delivery_sent")

    async def record_attempt_with_retries(
        self, delivery: Delivery, failure: SendFailure | None
    ) -> None:
        """Outlast a database restart, because a message without a result is sent again."""
        for _ in range(RECORD_RETRY_COUNT):
            try:
                return await self.record_attempt(delivery, failure)
            except DatabaseUnavailableError:
                await asyncio.sleep(RECORD_RETRY_DELAY_SECONDS)
        return await self.record_attempt(delivery, failure)

    async def record_attempt(self, delivery: Delivery, failure: SendFailure | None) -> None:
        now = self.clock()
        status = SendStatus.FAILED if failure else SendStatus.SENT
        listener = self.listeners.get(delivery.topic)
        async with self.session_factory() as session:
            if listener and status != delivery.status:
                await listener(session, delivery=delivery, status=status, now=now)
            if await queue.store_result(session, claimed=delivery, failure=failure, now=now):
                await session.commit()
