import io
import zipfile
from datetime import date

import openpyxl
import pytest

from kitted.catalogue.files import MAX_ROW_COUNT, ImportFile, load_files
from kitted.catalogue.problems import ImportTooLargeError
from tests.catalogue.imports import (
    CPU_ID,
    build_csv,
    build_price_update,
    build_xlsx,
    collect_problems,
    edit_table,
    find_part,
    get_frozen_publication,
    import_files,
    merge_files,
    read_rows,
)

PRICE_HEADER = "part_id,price_gbp,checked_on,retailer_name,url"
PRICE_LINE = f"{CPU_ID},160.50,2026-10-22,Scan,https://shop.example/cpu"


def build_price_workbook(price, number_format):
    workbook = openpyxl.Workbook()
    workbook.active.append(PRICE_HEADER.split(","))
    workbook.active.append(PRICE_LINE.split(","))
    workbook.active.cell(2, 2, price).number_format = number_format
    output = io.BytesIO()
    workbook.save(output)
    return ImportFile("prices.xlsx", output.getvalue())


def import_price_text(text, name="prices.csv"):
    return find_part(import_files(ImportFile(name, text.encode())), CPU_ID).price_pence


@pytest.mark.parametrize("encoding", ["cp1252", "utf-8-sig", "utf-8", "utf-16"])
def test_pound_sign_and_thousands_separator_are_read_in_each_encoding(encoding):
    publication = import_files(build_price_update("£1,299.99", encoding=encoding))

    assert find_part(publication, CPU_ID).price_pence == 129999


@pytest.mark.parametrize("encoding", ["utf-8", "cp1252"])
@pytest.mark.parametrize("retailer_name", ["Box™", "€160", "Café"])
def test_text_without_a_byte_order_mark_is_decoded_exactly(retailer_name, encoding):
    text = f"{PRICE_HEADER}\n{PRICE_LINE.replace('Scan', retailer_name)}"

    publication = import_files(ImportFile("prices.csv", text.encode(encoding)))

    assert find_part(publication, CPU_ID).retailer_name == retailer_name


def test_accented_name_survives_windows_1252():
    publication = import_files(build_csv("games", read_rows("games"), encoding="cp1252"))

    assert publication == get_frozen_publication()


@pytest.mark.parametrize("delimiter", [";", "\t"])
def test_decimal_commas_give_the_same_catalogue(delimiter):
    rows = [row | {"price_gbp": row["price_gbp"].replace(".", ",")} for row in read_rows("prices")]

    assert import_files(build_csv("prices", rows, delimiter=delimiter)) == get_frozen_publication()


@pytest.mark.parametrize(
    "text",
    [
        f"Prices, week 43\n\n{PRICE_HEADER}\n{PRICE_LINE}",
        f"{PRICE_HEADER}\r\n\r\n,,,,\r\n{PRICE_LINE}\r\n,,,,\r\n",
        f" Part ID ,PRICE (GBP),Checked On,Retailer name,URL\n{PRICE_LINE}",
        f",{PRICE_HEADER},,\n,{PRICE_LINE},,",
    ],
    ids=["title row", "empty rows", "header case and spaces", "empty columns"],
)
def test_spreadsheet_layout_is_accepted(text):
    assert import_price_text(text) == 16050


def test_table_is_identified_by_its_header_when_the_file_name_differs():
    assert import_price_text(f"{PRICE_HEADER}\n{PRICE_LINE}", "Kitted - prices (1).csv") == 16050


@pytest.mark.parametrize("text", ["TRUE", "yes"])
def test_boolean_spellings_give_the_same_catalogue(text):
    assert import_files(edit_table("cpus", CPU_ID, has_igpu=text)) == get_frozen_publication()


def test_workbook_number_and_date_cells_are_read():
    row = [CPU_ID, 19.99, date(2026, 3, 2), "Scan", "https://shop.example/cpu"]

    part = find_part(import_files(build_xlsx({"Prices": [PRICE_HEADER.split(","), row]})), CPU_ID)

    assert (part.price_pence, part.price_checked_on) == (1999, date(2026, 3, 2))


@pytest.mark.parametrize("number_format", ["[$£-809]#,##0.00", '"£"0.00', "#,##0.00_€"])
def test_workbook_price_formatted_as_pounds_is_read(number_format):
    publication = import_files(build_price_workbook(199, number_format))

    assert find_part(publication, CPU_ID).price_pence == 19900


@pytest.mark.parametrize(
    ("price", "number_format", "expected_cause"),
    [
        (199, "[$$-409]#,##0.00", "another currency"),
        (199, "[$€-407] #,##0.00", "another currency"),
        (199, '"$"0.00', "another currency"),
        ("=100+99", "General", "no saved result"),
        (169.83925, "0.00", "ROUND(…, 2)"),
    ],
)
def test_invalid_workbook_price_names_the_cause(price, number_format, expected_cause):
    [problem] = collect_problems(build_price_workbook(price, number_format))

    assert expected_cause in problem.message


def test_uncalculated_formula_in_an_optional_cell_is_rejected():
    rows = read_rows("games")
    rows[0]["frame_cap_fps"] = "=30*2"
    sheet_rows = [list(rows[0]), *(list(row.values()) for row in rows)]

    [problem] = collect_problems(build_xlsx({"games": sheet_rows}))

    assert (problem.row, problem.column, problem.value) == (2, "frame_cap_fps", "=30*2")


def test_workbook_problem_names_the_sheet_and_its_row_number():
    row = [CPU_ID, "free", "2026-03-02", "Scan", "https://shop.example/cpu"]

    [problem] = collect_problems(
        build_xlsx({"prices": [["Title"], [], PRICE_HEADER.split(","), row]})
    )

    assert (problem.file, problem.row, problem.column) == ("book.xlsx [prices]", 4, "price_gbp")


def test_unknown_sheet_and_column_are_ignored_with_warnings():
    prices = [[*PRICE_HEADER.split(","), "comment"], [*PRICE_LINE.split(","), "on offer"]]

    merged = merge_files(build_xlsx({"Notes": [["Call Scan"]], "prices": prices}))

    assert merged.warnings == [
        "book.xlsx [Notes] was ignored: it matches no table.",
        "book.xlsx [prices]: ignored columns comment.",
    ]


@pytest.mark.parametrize(
    ("name", "text", "expected_cause"),
    [
        ("prices.csv", "", "The file is empty"),
        ("prices.csv", "a,b", "No header row"),
        ("notes.csv", "a,b\n1,2", "Neither its name nor its header"),
        ("prices.xlsx", "not a workbook", "Not a readable .xlsx"),
        ("prices.numbers", "", "Save it as CSV or .xlsx"),
        ("prices.csv", f'{PRICE_HEADER}\n"{PRICE_LINE}', "Malformed CSV at line 2"),
        ("prices.csv", f"{PRICE_HEADER}\n{PRICE_LINE.replace('.50', ',50')}", "has 6 cells"),
        ("prices.csv", f"{PRICE_HEADER},url\n{PRICE_LINE}", "repeats this column"),
        ("prices.csv", PRICE_HEADER + "\n" * (MAX_ROW_COUNT + 1), "more than 100000 rows"),
    ],
    ids=lambda value: value[:20],
)
def test_unreadable_file_names_the_cause(name, text, expected_cause):
    [problem] = collect_problems(ImportFile(name, text.encode()))

    assert expected_cause in problem.message


def test_misspelt_optional_column_is_rejected():
    file = build_csv("psus", read_rows("psus"))

    [problem] = collect_problems(
        ImportFile(file.name, file.content.replace(b"length_mm", b"lenght_mm"))
    )

    assert (problem.row, problem.column) == (1, "length_mm")


def test_table_in_two_files_is_rejected():
    [problem] = collect_problems(build_price_update("160"), build_price_update("170"))

    assert "also in prices.csv" in problem.message


def test_directory_listing_skips_lock_files_and_other_formats(tmp_path):
    for name in ("prices.CSV", "~$book.xlsx", "._prices.csv", "notes.md"):
        (tmp_path / name).touch()

    assert [file.name for file in load_files([tmp_path], max_bytes=100)] == ["prices.CSV"]


def test_workbook_that_inflates_past_the_limit_is_refused(tmp_path):
    content = io.BytesIO()
    with zipfile.ZipFile(content, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", " " * 100_000)
    (tmp_path / "book.xlsx").write_bytes(content.getvalue())

    with pytest.raises(ImportTooLargeError):
        load_files([tmp_path], max_bytes=10_000)
