"""Parsers for the text of one spreadsheet cell. Each raises ValueError with the cause."""

import re
import unicodedata
from collections.abc import Mapping
from contextlib import suppress
from datetime import date, datetime
from decimal import ROUND_HALF_UP, Decimal
from typing import TypeVar

from pydantic import HttpUrl, ValidationError

ChoiceT = TypeVar("ChoiceT")

HUNDREDTH = Decimal("0.01")
MAX_NUMBER_LENGTH = 25
LIST_SEPARATOR = "|"

# Python's whitespace class omits the zero-width characters that text pasted from the web carries.
ZERO_WIDTH_CHARACTERS = re.compile("[\u200b\u2060\ufeff]")
FORMULA_START = re.compile(r"'*[=+\-@]")
SPREADSHEET_ERROR = re.compile(r"#(N/A|(DIV/0|ERROR|NULL|NUM|REF|SPILL|VALUE)!|NAME\?)")
FOREIGN_CURRENCY = re.compile(r"[$€]|USD|EUR")
POUND_MARK = re.compile(r"^(£|GBP) ?| ?(£|GBP)$", re.IGNORECASE)
# An affiliate network's link can carry the shop's link as a query value.
SECOND_URL = re.compile(r"[^=]https?://", re.IGNORECASE)

AMBIGUOUS_NUMBER = re.compile(r"[1-9]\d{0,2}\.\d{3}")
SCIENTIFIC_NUMBER = re.compile(r"[0-9]([.,][0-9]{1,15})?[eE][+-]?0?[0-9]")
# The first match wins, so "1,299" has a thousands separator and "12,99" a decimal comma.
NUMBER_FORMATS = (
    re.compile(r"(?P<whole>[1-9]\d{0,2}([, ]\d{3})+|\d+)(\.(?P<fraction>\d+))?", re.ASCII),
    re.compile(r"(?P<whole>[1-9]\d{0,2}([. ]\d{3})+|\d+),(?P<fraction>\d+)", re.ASCII),
)

TIME_OF_DAY = re.compile(r"[ T]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?( ?[AP]M|Z)?$", re.IGNORECASE)
DATE_SEPARATORS = re.compile(r"(?<=\d)(st|nd|rd|th)\b[-/., ]*|[-/., ]+")
# strptime's %Y needs four digits, so "26 10 22" cannot match the year-first format.
DATE_FORMATS = (
    *("%Y %m %d", "%d %m %Y", "%d %m %y"),
    *("%d %b %Y", "%d %b %y", "%d %B %Y", "%b %d %Y", "%B %d %Y"),
)
MONTH_FORMATS = ("%Y %m", "%m %Y", "%b %y", "%b %Y", "%B %Y")

BOOLEANS = {
    **dict.fromkeys(("true", "yes", "y", "on", "1"), True),
    **dict.fromkeys(("false", "no", "n", "off", "0"), False),
}


def clean_cell(text: str) -> str:
    """Normalise Unicode and whitespace, and undo `escape_formula`."""
    text = " ".join(unicodedata.normalize("NFC", ZERO_WIDTH_CHARACTERS.sub("", text)).split())
    return text[1:] if text.startswith("'") and FORMULA_START.match(text) else text


def escape_formula(text: str) -> str:
    """Prefix an apostrophe to text that a spreadsheet would evaluate."""
    return f"'{text}" if FORMULA_START.match(text) else text


def normalise_name(text: str) -> str:
    """Reduce a header or a keyword to its lower-case letters and digits."""
    return re.sub(r"[\W_]", "", text.casefold())


def parse_text(text: str) -> str:
    if SPREADSHEET_ERROR.fullmatch(text):
        raise ValueError("The cell holds a spreadsheet error. Correct its formula")
    if any(unicodedata.category(character) == "Cc" for character in text):
        raise ValueError("The text contains a control character")
    return text


def parse_number(text: str) -> Decimal:
    """Parse a non-negative number with a decimal point or comma and thousands separators."""
    if AMBIGUOUS_NUMBER.fullmatch(text):
        raise ValueError(
            "Ambiguous number: the point is either a thousands separator or a decimal point. "
            f"Write {text.replace('.', '')}, or use at most two decimal places. "
            "In a formula, use ROUND(…, 2)"
        )
    if SCIENTIFIC_NUMBER.fullmatch(text):
        return Decimal(text.replace(",", "."))
    if len(text) <= MAX_NUMBER_LENGTH:
        for number_format in NUMBER_FORMATS:
            if match := number_format.fullmatch(text):
                whole_digits = re.sub(r"\D", "", match["whole"])
                return Decimal(f"{whole_digits}.{match['fraction'] or 0}")
    raise ValueError("Expected a non-negative number without a unit, such as 1299.99")


def parse_integer(text: str) -> int:
    number = parse_number(text)
    if number != int(number):
        raise ValueError("Expected a whole number")
    return int(number)


def parse_measurement(text: str) -> float:
    return float(parse_number(text).quantize(HUNDREDTH, ROUND_HALF_UP))


def parse_pounds(text: str) -> Decimal:
    if FOREIGN_CURRENCY.search(text):
        raise ValueError(
            "Expected a price in pounds, but the cell's text or number format has another currency"
        )
    pounds = parse_number(POUND_MARK.sub("", text))
    # A formula's binary floating-point result can be saved as 19.989999999999998.
    if abs(pounds - round(pounds, 2)) > Decimal("1e-9"):
        raise ValueError(
            "Expected a price with at most two decimal places. In a formula, use ROUND(…, 2)"
        )
    return round(pounds, 2)


def convert_to_pence(pounds: Decimal) -> int:
    return int(pounds * 100)


def match_date(text: str, date_formats: tuple[str, ...]) -> date | None:
    fields = DATE_SEPARATORS.sub(" ", TIME_OF_DAY.sub("", text))
    # UK locales abbreviate September to four letters, which strptime does not know.
    fields = re.sub(r"\bSept\b", "Sep", fields)
    for date_format in date_formats:
        with suppress(ValueError):
            return datetime.strptime(fields, date_format).date()  # noqa: DTZ007
    return None


def parse_date(text: str) -> date:
    """Parse an ISO date, a date with a month name, or a numeric date in UK order."""
    if parsed_date := match_date(text, DATE_FORMATS):
        return parsed_date
    if match_date(text, ("%m %d %Y", "%m %d %y")):
        raise ValueError(
            "The date is in US order (month first), so other dates in this file may be too. "
            "Use DD/MM/YYYY or YYYY-MM-DD"
        )
    if re.fullmatch("[0-9]{5}", text):
        raise ValueError("This is a spreadsheet's date serial number. Format the column as a date")
    raise ValueError("Expected a date as DD/MM/YYYY or YYYY-MM-DD")


def parse_partial_date(text: str) -> str:
    """Return YYYY, YYYY-MM or YYYY-MM-DD. Excel saves 2024-11 as Nov-24."""
    if re.fullmatch("(19|20)[0-9]{2}", text):
        return text
    if month := match_date(text, MONTH_FORMATS):
        return f"{month:%Y-%m}"
    return parse_date(text).isoformat()


def parse_choice(text: str, choices: Mapping[str, ChoiceT]) -> ChoiceT:
    """Look up `text` in `choices`, whose keys are normalised names."""
    key = normalise_name(text)
    if key not in choices:
        expected_values = dict.fromkeys(str(choice) for choice in choices.values())
        raise ValueError(f"Expected one of: {', '.join(expected_values)}")
    return choices[key]


def parse_boolean(text: str) -> bool:
    if text.casefold() not in BOOLEANS:
        raise ValueError("Expected true, false, yes or no")
    return BOOLEANS[text.casefold()]


def parse_list(text: str) -> list[str]:
    items = (item.strip() for item in text.split(LIST_SEPARATOR))
    return list(dict.fromkeys(item for item in items if item))


def parse_standard_name(text: str) -> str:
    """Parse a socket or memory type, so that "LGA 1700" equals "lga1700"."""
    name = re.sub(r"[ _-]", "", text).upper()
    if not re.fullmatch(r"[A-Z0-9+]{2,20}", name):
        raise ValueError(
            f"Expected a name such as AM5 or DDR5. Separate list items with {LIST_SEPARATOR}"
        )
    return name


def parse_alias(text: str) -> str:
    if "," in text:
        raise ValueError(f"Separate aliases with {LIST_SEPARATOR}, not with commas")
    return text


def parse_https_url(text: str) -> str:
    with suppress(ValidationError):
        url = HttpUrl(text)
        if url.scheme == "https" and not url.username and not url.password and " " not in text:
            if SECOND_URL.search(text):
                raise ValueError("The cell holds two links. Keep one")
            return str(url)
    raise ValueError("Expected an HTTPS link (https://...) without spaces or credentials")
