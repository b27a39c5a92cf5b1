from datetime import date

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from kitted.catalogue.cells import (
    clean_cell,
    convert_to_pence,
    escape_formula,
    parse_date,
    parse_https_url,
    parse_integer,
    parse_partial_date,
    parse_pounds,
)


def parse_pence(text):
    return convert_to_pence(parse_pounds(clean_cell(text)))


@seed(1299)
@settings(max_examples=1000, deadline=None, database=None)
@given(
    pence=st.integers(1, 5_000_000),
    separators=st.sampled_from([("", "."), (",", "."), ("", ","), (".", ","), ("\u00a0", ",")]),
    template=st.sampled_from(["{}", "£{}", " £ {} ", "{} £", "GBP {}"]),
)
def test_price_parser_returns_exact_pence_in_every_format(pence, separators, template):
    thousands_separator, decimal_separator = separators
    pounds = f"{pence // 100:,}".replace(",", thousands_separator)

    assert parse_pence(template.format(f"{pounds}{decimal_separator}{pence % 100:02}")) == pence


@seed(1299)
@settings(max_examples=1000, deadline=None, database=None)
@given(st.text("0123456789.,£ -e", max_size=30))
def test_price_parser_returns_whole_pence_or_raises_value_error(text):
    try:
        pounds = parse_pounds(text)
    except ValueError:
        return
    assert pounds * 100 == convert_to_pence(pounds) >= 0


@pytest.mark.parametrize(
    ("text", "expected_pence"),
    [
        ("19.99", 1999),
        ("19.9", 1990),
        ("1.5799E+02", 15799),
        ("£1,299", 129900),
        ("19.989999999999998", 1999),
    ],
)
def test_price_is_converted_to_pence(text, expected_pence):
    assert parse_pence(text) == expected_pence


@pytest.mark.parametrize(
    ("text", "expected_cause"),
    [
        ("1.299", "Ambiguous number"),
        ("19.9999", "two decimal places"),
        ("$19.99", "another currency"),
        ("-19.99", "non-negative"),
        ("1,29,9", "Expected a non-negative number"),
        ("NaN", "Expected a non-negative number"),
    ],
)
def test_invalid_price_names_the_cause(text, expected_cause):
    with pytest.raises(ValueError, match=expected_cause):
        parse_pounds(text)


def test_integer_rejects_a_fraction():
    with pytest.raises(ValueError, match="whole number"):
        parse_integer("6.5")


@pytest.mark.parametrize(
    "text",
    [
        "2026-09-02",
        "02/09/2026",
        "2/9/26",
        "02.09.2026",
        "02-Sep-26",
        "2 Sept 2026",
        "2nd September 2026",
        "Sep 2, 2026",
        "02/09/2026 00:00",
    ],
)
def test_date_is_read_in_uk_order(text):
    assert parse_date(text) == date(2026, 9, 2)


@pytest.mark.parametrize(
    ("text", "expected_cause"), [("10/22/2026", "US order"), ("46317", "serial number")]
)
def test_invalid_date_names_the_cause(text, expected_cause):
    with pytest.raises(ValueError, match=expected_cause):
        parse_date(text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [("2026", "2026"), ("2024-11", "2024-11"), ("Nov-24", "2024-11"), ("5/3/2025", "2025-03-05")],
)
def test_partial_date_keeps_its_precision(text, expected):
    assert parse_partial_date(text) == expected


@pytest.mark.parametrize(
    "text", ["http://shop.example/a", "javascript:alert(1)", "https://", "https://a:b@shop.example"]
)
def test_link_must_be_plain_https(text):
    with pytest.raises(ValueError, match="HTTPS"):
        parse_https_url(text)


def test_link_may_carry_another_as_a_query_value():
    url = "https://network.example/go?to=https://shop.example/a"

    assert parse_https_url(url) == url


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", "'=1", "'Tis"])
def test_cleaning_reverses_formula_escaping(text):
    assert clean_cell(escape_formula(text)) == text
