"""Parses an import's files into tables, collecting every error instead of stopping at one."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field

from pydantic import ValidationError

from kitted.catalogue.files import ImportFile, Sheet, UnreadableFileError, read_csv, read_sheets
from kitted.catalogue.headers import Header, find_header, find_row_type
from kitted.catalogue.problems import Problem
from kitted.catalogue.rows import ROW_TYPES
from kitted.catalogue.tables import Record, Table, Tables

TABLE_NAMES = ", ".join(row_type.table_name for row_type in ROW_TYPES)
UNCALCULATED_FORMULA_MESSAGE = (
    "The formula has no saved result. Open the workbook in a spreadsheet program and save it again"
)


@dataclass
class ParsedImport:
    tables: Tables = field(default_factory=dict)
    problems: list[Problem] = field(default_factory=list)
    warnings: list[str] = field(default_factory=list)

    def add_file(self, file: ImportFile) -> None:
        try:
            sheets = read_sheets(file)
        except UnreadableFileError as error:
            self.reject_sheet(file.stem, file.name, str(error))
            return
        table_sheets = []
        for sheet in sheets:
            if find_row_type(sheet.name) or find_header(sheet.name, sheet.rows):
                table_sheets.append(sheet)
                self.add_sheet(sheet)
            elif sheet.rows:
                self.warnings.append(f"{sheet.file} was ignored: it matches no table.")
        if not table_sheets:
            message = f"Neither its name nor its header matches a table ({TABLE_NAMES})"
            self.problems.append(Problem(file=file.name, message=message))

    def add_sheet(self, sheet: Sheet) -> None:
        header = find_header(sheet.name, sheet.rows)
        if header is None:
            self.reject_sheet(sheet.name, sheet.file, "No header row names the table's columns")
            return
        if other_table := self.tables.get(header.row_type):
            message = f"Table {header.row_type.table_name} is also in {other_table.file}"
            self.problems.append(Problem(file=sheet.file, message=message))
            return

        header_problems = [
            Problem(file=sheet.file, row=header.row_number, column=column, message=message)
            for columns, message in (
                (header.list_missing_columns(), "The header lacks this column"),
                (header.list_repeated_columns(), "The header repeats this column"),
            )
            for column in columns
        ]
        self.problems += header_problems
        if unknown_columns := header.list_unknown_columns():
            self.warnings.append(f"{sheet.file}: ignored columns {', '.join(unknown_columns)}.")
        records = [
            self.parse_record(sheet, header, row_number)
            for row_number in sheet.rows
            if row_number > header.row_number
        ]
        self.tables[header.row_type] = Table(sheet.file, records, is_readable=not header_problems)

    def reject_sheet(self, name: str, file: str, message: str) -> None:
        self.problems.append(Problem(file=file, message=message))
        if row_type := find_row_type(name):
            self.tables.setdefault(row_type, Table(file, is_readable=False))

    def parse_record(self, sheet: Sheet, header: Header, row_number: int) -> Record:
        file, cells = sheet.file, sheet.rows[row_number]
        values = {
            column: cells[index]
            for column, index in header.column_indexes.items()
            if index < len(cells) and cells[index]
        }
        invalid_record = Record(file, row_number, values, row=None)
        if len(cells) > len(header.cells):
            message = (
                f"The row has {len(cells)} cells and the header {len(header.cells)}. "
                "Name the extra column, or quote the value that contains the delimiter"
            )
            self.problems.append(
                Problem(file=file, row=row_number, value=cells[-1], message=message)
            )
            return invalid_record
        if formula_problems := [
            invalid_record.build_problem(column, UNCALCULATED_FORMULA_MESSAGE)
            for column, index in header.column_indexes.items()
            if (row_number, index) in sheet.uncalculated_cells
        ]:
            self.problems += formula_problems
            return invalid_record
        try:
            return Record(file, row_number, values, header.row_type.model_validate(values))
        except ValidationError as error:
            for detail in error.errors():
                column = str(detail["loc"][0])
                message = detail["msg"].removeprefix("Value error, ")
                if detail["type"] == "missing":
                    message = "A value is required"
                # A column that the header lacks is reported once, not on every row.
                if column in header.column_indexes:
                    self.problems.append(invalid_record.build_problem(column, message))
            return invalid_record


def parse_files(files: Sequence[ImportFile]) -> ParsedImport:
    parsed_import = ParsedImport()
    for file in files:
        parsed_import.add_file(file)
    if not files:
        parsed_import.problems.append(Problem(file="import", message="No CSV or .xlsx file found"))
    return parsed_import


def parse_stored_tables(csv_by_table_name: Mapping[str, str]) -> ParsedImport:
    """Parse a version's source tables. Their row numbers are those of an export."""
    parsed_import = ParsedImport()
    for name, text in csv_by_table_name.items():
        parsed_import.add_sheet(read_csv(text, name, f"{name}.csv (published)"))
    return parsed_import
