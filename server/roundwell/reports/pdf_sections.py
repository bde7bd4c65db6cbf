"""The tables after the grid: staff, key, INR results and notes."""

from collections.abc import Mapping, Sequence
from itertools import zip_longest
from uuid import UUID
from zoneinfo import ZoneInfo

from reportlab.platypus import CondPageBreak, Flowable, LongTable

from roundwell.anticoagulation.models import InrMeasurement, InrSource
from roundwell.reports import pdf_style as style
from roundwell.reports.blocks import NO_ADVICE_TEXT
from roundwell.reports.cells import EMPTY_BOX, NO_DOSE, Cell
from roundwell.reports.notes import Note
from roundwell.reports.pdf_grid import SIGNING_ROW_HEIGHT, CellContent
from roundwell.reports.wording import CODE_LABELS, format_instant

MIN_SECTION_HEIGHT = 110
KEY_COLUMN_COUNT = 4
STAFF_COLUMN_COUNT = 3
BLANK_STAFF_ROW_COUNT = 2
BLANK_NOTE_ROW_COUNT = 4
HANDWRITING_HEIGHT = 22

KEY_ENTRIES = [
    (Cell(text="AB", details=("08:05", "✓CD")), "Given by AB at 08:05, checked by CD"),
    (EMPTY_BOX, "Still to give: sign here in an outage"),
    (NO_DOSE, "No dose"),
    (Cell(has_note=True), "See the notes"),
    (Cell(text=NO_ADVICE_TEXT), "No dosing advice: call the anticoagulation service"),
    (Cell(text="0"), "Advice is 0 mg: do not give"),
    (Cell(text=style.MISSING_GLYPH_MARK), "A character that can't be printed: see the app"),
    *((Cell(code=code), label) for code, label in CODE_LABELS.items()),
]


def build_section(title: str, content: Flowable) -> list[Flowable]:
    heading = style.build_paragraph(title, style.SECTION_TITLE)
    return [CondPageBreak(MIN_SECTION_HEIGHT), heading, content]


def build_text_table(
    columns: Sequence[tuple[str, float]], rows: Sequence[Sequence[str]], blank_row_count: int = 0
) -> LongTable:
    """`columns` holds each title with its share of the width. Blank rows are for handwriting."""
    cells = [
        [style.build_paragraph(title, style.STRONG) for title, _ in columns],
        *([style.build_paragraph(text) for text in row] for row in rows),
        *([""] * len(columns) for _ in range(blank_row_count)),
    ]
    return LongTable(
        cells,
        [share * style.CONTENT_WIDTH for _, share in columns],
        [None] * (1 + len(rows)) + [HANDWRITING_HEIGHT] * blank_row_count,
        repeatRows=1,
        splitInRow=1,
        style=[
            ("FONT", (0, 0), (-1, -1), style.REGULAR_FONT),
            ("BACKGROUND", (0, 0), (-1, 0), style.PALE_VIOLET),
            ("GRID", (0, 0), (-1, -1), 0.35, style.RULE),
            ("LINEABOVE", (0, 0), (-1, 0), 1, style.VIOLET),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ],
    )


def build_staff_section(names: Mapping[UUID, str], initials: Mapping[UUID, str]) -> list[Flowable]:
    staff = sorted((initials[user_id], name) for user_id, name in names.items())
    groups = [staff[start::STAFF_COLUMN_COUNT] for start in range(STAFF_COLUMN_COUNT)]
    rows = [
        [text for person in people for text in person]
        for people in zip_longest(*groups, fillvalue=("", ""))
    ]
    columns = [("Initials", 0.06), ("Name", 1 / STAFF_COLUMN_COUNT - 0.06)] * STAFF_COLUMN_COUNT
    return build_section("Staff", build_text_table(columns, rows, BLANK_STAFF_ROW_COUNT))


def build_key_section() -> list[Flowable]:
    size = SIGNING_ROW_HEIGHT
    rows: list[list[object]] = []
    commands: list[tuple[object, ...]] = [
        ("FONT", (0, 0), (-1, -1), style.REGULAR_FONT),
        ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
    ]
    for index, (cell, label) in enumerate(KEY_ENTRIES):
        row, column = divmod(index, KEY_COLUMN_COUNT)
        if column == 0:
            rows.append([])
        rows[row] += [CellContent(cell, size, size), style.build_paragraph(label)]
        box = (2 * column, row)
        commands += [("BOX", box, box, 0.35, style.RULE), ("LEFTPADDING", box, box, 0)]
        if cell.is_shaded:
            commands.append(("BACKGROUND", box, box, style.SHADE))
    widths = [size, style.CONTENT_WIDTH / KEY_COLUMN_COUNT - size] * KEY_COLUMN_COUNT
    return build_section("Key", LongTable(rows, widths, size, style=commands, splitByRow=False))


def build_inr_section(
    measurements: Sequence[tuple[InrMeasurement, str]], time_zone: ZoneInfo
) -> list[Flowable]:
    if not measurements:
        return []
    rows = [
        [
            format_instant(measurement.measured_at, time_zone),
            f"{measurement.value:.1f}{' (retracted)' if measurement.retracted_at else ''}",
            "Meter" if measurement.source is InrSource.METER else "Entered by hand",
            name,
            measurement.note or "",
        ]
        for measurement, name in measurements
    ]
    columns = [("Measured", 0.14), ("INR", 0.1), ("Source", 0.12), ("By", 0.2), ("Note", 0.44)]
    return build_section("INR results", build_text_table(columns, rows))


def build_notes_section(notes: list[Note], time_zone: ZoneInfo) -> list[Flowable]:
    rows = [
        [
            note.dose,
            note.entry,
            note.author,
            format_instant(note.recorded_at, time_zone),
            note.remarks,
        ]
        for note in notes
    ]
    columns = [("Dose", 0.24), ("Entry", 0.22), ("By", 0.13), ("Recorded", 0.12), ("Note", 0.29)]
    table = build_text_table(columns, rows, BLANK_NOTE_ROW_COUNT)
    return build_section("Notes, reasons and corrections", table)
