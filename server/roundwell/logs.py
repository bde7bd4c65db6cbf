"""JSON logs on standard output, free of patient data."""

import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

# Below WARNING these log URLs, or a line for every run of a job.
VERBOSE_LOGGERS = ("uvicorn.access", "httpx", "httpcore", "httpx2", "httpcore2", "apscheduler")


def describe_exception(exception: BaseException) -> EventDict:
    """Omit the message: SQL and validation errors quote the values that caused them."""
    description: EventDict = {
        "type": f"{type(exception).__module__}.{type(exception).__qualname__}",
        "frames": [
            f"{frame.filename}:{frame.lineno} in {frame.name}"
            for frame in traceback.extract_tb(exception.__traceback__)
        ],
    }
    for attribute in ("errno", "sqlstate", "constraint_name"):
        if value := getattr(exception, attribute, None):
            description[attribute] = value
    if exception.__cause__ is not None:
        description["cause"] = describe_exception(exception.__cause__)
    if isinstance(exception, BaseExceptionGroup):
        description["exceptions"] = [describe_exception(item) for item in exception.exceptions]
    return description


def render_exception(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    exc_info = event.pop("exc_info", None)
    match sys.exception() if exc_info is True else exc_info:
        case (BaseException() as exception) | (_, BaseException() as exception, _):
            event["exception"] = describe_exception(exception)
    return event


def configure_logging(level: str) -> None:
    """Send both our own logs and the libraries' through the same processors."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        render_exception,
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(),
    )

    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(foreign_pre_chain=processors, processor=renderer)
    )
    logging.basicConfig(level=level, handlers=[handler], force=True)
    logging.captureWarnings(True)
    for name in ("uvicorn", "uvicorn.access"):
        logging.getLogger(name).handlers.clear()
        logging.getLogger(name).propagate = True
    for name in VERBOSE_LOGGERS:
        logging.getLogger(name).setLevel(logging.WARNING)
