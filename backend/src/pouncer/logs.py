import logging


def remove_query_string(record: logging.LogRecord) -> bool:
    """Filter uvicorn's access log: the query of an OAuth callback holds an authorization code."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            argument.partition("?")[0] if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True


def configure_logging() -> None:
    logging.basicConfig(format="%(levelname)s: %(name)s: %(message)s")
    logging.getLogger("uvicorn.access").addFilter(remove_query_string)
