"""The one spelling of a number in text."""

from decimal import Decimal


def format_decimal(number: Decimal) -> str:
    """Return `number` without trailing zeros or an exponent: 5.0 is 5, and 1E+3 is 1000."""
    return f"{number.normalize():f}"
