"""Reads CSV files and workbooks into sheets of text cells."""

import csv
import io
import re
import zipfile
from collections.abc import Iterable, Iterator, Sequence
from contextlib import closing
from dataclasses import dataclass, field
from datetime import datetime
from itertools import islice
from pathlib import Path

import openpyxl
from bs4 import UnicodeDammit
from openpyxl.cell.read_only import ReadOnlyCell
from openpyxl.worksheet.worksheet import Worksheet

from kitted.catalogue.cells import FOREIGN_CURRENCY, clean_cell
from kitted.catalogue.headers import MAX_HEADER_ROW, find_header
from kitted.catalogue.problems import ImportTooLargeError

CSV_SUFFIXES = (".csv", ".tsv")
WORKBOOK_SUFFIX = ".xlsx"
UNSUPPORTED_SUFFIXES = (".xls", ".ods", ".numbers", ".zip")
DELIMITERS = (",", ";", "\t")
MAX_ROW_COUNT = 100_000
MAX_COLUMN_COUNT = 100
# In a number format, "[$" opens a locale tag such as [$£-809], and "_€" is only padding.
NUMBER_FORMAT_SYNTAX = re.compile(r"\[\$|_.")


class UnreadableFileError(Exception):
    pass


@dataclass(frozen=True)
class ImportFile:
    name: str
    content: bytes

    @property
    def stem(self) -> str:
        return Path(self.name).stem

    @property
    def suffix(self) -> str:
        return Path(self.name).suffix.lower()


@dataclass(frozen=True)
class Sheet:
    """A CSV file or a worksheet. `rows` maps a row number to its cells, without empty rows."""

    name: str
    file: str
    rows: dict[int, list[str]]
    # The row number and column index of each formula without a cached value.
    uncalculated_cells: set[tuple[int, int]] = field(default_factory=set)


def list_table_paths(directory: Path) -> list[Path]:
    # Excel keeps a "~$" lock file beside an open workbook; macOS adds "._" metadata files.
    return sorted(
        path
        for path in directory.iterdir()
        if path.suffix.lower() in (*CSV_SUFFIXES, WORKBOOK_SUFFIX)
        and not path.name.startswith((".", "~$"))
    )


def load_file(path: Path) -> ImportFile:
    return ImportFile(path.name, path.read_bytes())


def load_directory(directory: Path) -> list[ImportFile]:
    return [load_file(path) for path in list_table_paths(directory)]


def load_files(paths: Sequence[Path], max_bytes: int) -> list[ImportFile]:
    """Load each file, and the CSV files and workbooks of each directory."""
    file_paths = [
        file_path
        for path in paths
        for file_path in (list_table_paths(path) if path.is_dir() else [path])
    ]
    if sum(path.stat().st_size for path in file_paths) > max_bytes:
        raise ImportTooLargeError(max_bytes)
    files = [load_file(path) for path in file_paths]
    check_import_size(files, max_bytes)
    return files


def measure_decompressed_bytes(file: ImportFile) -> int:
    """Read the size from the ZIP directory; `zipfile` never inflates a member beyond it."""
    try:
        with zipfile.ZipFile(io.BytesIO(file.content)) as archive:
            return max(len(file.content), sum(member.file_size for member in archive.infolist()))
    except zipfile.BadZipFile:
        return len(file.content)


def check_import_size(files: Sequence[ImportFile], max_bytes: int) -> None:
    if sum(map(measure_decompressed_bytes, files)) > max_bytes:
        raise ImportTooLargeError(max_bytes)


def read_sheets(file: ImportFile) -> list[Sheet]:
    if file.suffix in UNSUPPORTED_SUFFIXES:
        raise UnreadableFileError(f"Unsupported format {file.suffix}. Save it as CSV or .xlsx")
    if file.suffix == WORKBOOK_SUFFIX:
        return read_workbook(file)
    # A byte order mark takes precedence; user_encodings are then tried in order.
    decoded = UnicodeDammit(file.content, user_encodings=["utf-8", "windows-1252"])
    if not decoded.unicode_markup or decoded.contains_replacement_characters:
        raise UnreadableFileError(
            "The file is empty, or is not UTF-8, UTF-16 or Windows-1252 text. Save it as CSV UTF-8"
        )
    return [read_csv(decoded.unicode_markup, file.stem, file.name)]


def read_csv(text: str, name: str, file: str) -> Sheet:
    def count_header_columns(delimiter: str) -> int:
        reader = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter)
        header = find_header(name, number_rows(islice(reader, MAX_HEADER_ROW)))
        return len(header.column_indexes) if header else 0

    def iterate_rows() -> Iterator[list[str]]:
        delimiter = max(DELIMITERS, key=count_header_columns)
        lines = io.StringIO(text, newline="")
        reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
        first_line_number = 1
        try:
            for row in reader:
                yield row
                first_line_number = reader.line_num + 1
        except csv.Error as error:
            raise UnreadableFileError(
                f"Malformed CSV at line {first_line_number} ({error}). Check its quotation marks"
            ) from error

    try:
        return Sheet(name, file, number_rows(iterate_rows()))
    except csv.Error as error:
        raise UnreadableFileError(f"Malformed CSV ({error})") from error


def read_workbook(file: ImportFile) -> list[Sheet]:
    def open_workbook(*, data_only: bool) -> closing[openpyxl.Workbook]:
        content = io.BytesIO(file.content)
        return closing(openpyxl.load_workbook(content, read_only=True, data_only=data_only))

    try:
        # openpyxl exposes either a formula or its cached value, never both.
        with open_workbook(data_only=True) as values, open_workbook(data_only=False) as formulas:
            return [
                read_worksheet(file, worksheet, formulas[worksheet.title])
                for worksheet in values.worksheets
            ]
    except UnreadableFileError:
        raise
    # openpyxl has no common base class for the errors that a damaged file causes.
    except Exception as error:
        raise UnreadableFileError(
            "Not a readable .xlsx workbook. Remove any password and save it again"
        ) from error


def read_worksheet(file: ImportFile, values: Worksheet, formulas: Worksheet) -> Sheet:
    uncalculated_cells = set()

    def read_cell(cell: ReadOnlyCell, formula_cell: ReadOnlyCell) -> object:
        # The type "str" marks a formula whose cached value is empty text.
        if formula_cell.data_type == "f" and cell.value is None and cell.data_type != "str":
            uncalculated_cells.add((cell.row, cell.column - 1))
            return getattr(formula_cell.value, "text", formula_cell.value)
        if type(cell.value) in (int, float):
            number_format = NUMBER_FORMAT_SYNTAX.sub("", cell.number_format)
            if currency := FOREIGN_CURRENCY.search(number_format):
                return f"{currency[0]}{cell.value}"
        return cell.value

    def iterate_rows(worksheet: Worksheet) -> Iterable[Sequence[ReadOnlyCell]]:
        # Some writers declare wrong dimensions, which would truncate the sheet.
        worksheet.reset_dimensions()
        yield from worksheet.iter_rows(max_col=MAX_COLUMN_COUNT)

    rows = number_rows(
        list(map(read_cell, cells, formula_cells))
        for cells, formula_cells in zip(iterate_rows(values), iterate_rows(formulas), strict=True)
    )
    return Sheet(values.title, f"{file.name} [{values.title}]", rows, uncalculated_cells)


def number_rows(rows: Iterable[Sequence[object]]) -> dict[int, list[str]]:
    numbered_rows = {}
    for row_number, values in enumerate(rows, start=1):
        if row_number > MAX_ROW_COUNT:
            raise UnreadableFileError(f"A sheet has more than {MAX_ROW_COUNT} rows")
        if values.count(None) == len(values):
            continue
        cells = [format_value(value) for value in values]
        while cells and not cells[-1]:
            cells.pop()
        if cells:
            numbered_rows[row_number] = cells
    return numbered_rows


def format_value(value: object) -> str:
    """Return a CSV or workbook cell as the text that the cell parsers expect."""
    if value is None:
        return ""
    if isinstance(value, datetime):
        return value.date().isoformat()
    if isinstance(value, float):
        # A numeric cell is unambiguous: the fourth decimal keeps 1.125 from reading as 1125.
        return re.sub(r"(\.\d{3})$", r"\g<1>0", f"{value:.15g}")
    return clean_cell(str(value))
