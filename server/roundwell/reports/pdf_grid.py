"""Drawing one order's block of the grid."""

from dataclasses import replace
from datetime import date

from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.platypus import Flowable, KeepTogether, Paragraph, Spacer, Table

from roundwell.reports import pdf_style as style
from roundwell.reports.blocks import Block
from roundwell.reports.cells import Cell
from roundwell.reports.headings import Heading

LABEL_WIDTH = 38
DAY_ROW_HEIGHT = 11
SIGNING_ROW_HEIGHT = 24
AMOUNT_ROW_HEIGHT = 15
HEADER_ROW_COUNT = 2
BLOCK_GAP = 7
MAX_HEADING_INSTRUCTIONS_LENGTH = 600

TEXT_SIZE = 7.5
DETAIL_SIZE = 6
CODE_RADIUS = 5.2
TAG_MARKUP = f'<font color="{style.RED.hexval()}" size="{TEXT_SIZE}"><b>{{}}</b></font>'

BLOCK_COMMANDS = [
    ("SPAN", (0, 0), (-1, 0)),
    ("BACKGROUND", (0, 0), (-1, 0), style.PALE_VIOLET),
    ("LINEABOVE", (0, 0), (-1, 0), 1, style.VIOLET),
    ("GRID", (0, 1), (-1, -1), 0.35, style.RULE),
    ("ALIGN", (0, 0), (-1, -1), "CENTER"),
    ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
    ("TEXTCOLOR", (0, 0), (-1, -1), style.INK),
    ("FONT", (0, 0), (-1, -1), style.BOLD_FONT, 8, 9.6),
    ("FONT", (0, 1), (-1, 1), style.REGULAR_FONT, 6.3, 7.6),
    *((f"{side}PADDING", (0, 0), (-1, -1), 0) for side in ("LEFT", "RIGHT", "TOP", "BOTTOM")),
]


class CellContent(Flowable):  # type: ignore[misc]  # reportlab has no type information.
    def __init__(self, cell: Cell, width: float, height: float) -> None:
        super().__init__()
        self.cell, self.width, self.height = cell, width, height

    def draw(self) -> None:
        cell, canvas = self.cell, self.canv
        first_height = 2 * CODE_RADIUS + 1.5 if cell.code else TEXT_SIZE
        top = (self.height + first_height + DETAIL_SIZE * len(cell.details)) / 2
        canvas.setFillColor(style.INK)
        if cell.code:
            canvas.setStrokeColor(style.INK)
            canvas.setLineWidth(0.7)
            canvas.circle(self.width / 2, top - first_height / 2, CODE_RADIUS)
        baseline = top - first_height / 2 - 0.36 * TEXT_SIZE
        self.draw_line(cell.code or cell.text, style.BOLD_FONT, TEXT_SIZE, baseline)
        for index, detail in enumerate(cell.details, start=1):
            baseline = top - first_height - index * DETAIL_SIZE + 0.6
            self.draw_line(detail, style.REGULAR_FONT, DETAIL_SIZE, baseline)
        if cell.has_note:
            canvas.setFont(style.BOLD_FONT, TEXT_SIZE)
            canvas.drawRightString(self.width - 0.8, self.height - 6.8, "*")

    def draw_line(self, text: str, font: str, size: float, baseline: float) -> None:
        """Draw centred text, smaller if it would cross into another day."""
        if text:
            self.canv.setFont(font, min(size, (self.width - 2) / stringWidth(text, font, 1)))
            self.canv.drawCentredString(self.width / 2, baseline, text)


def build_heading_content(heading: Heading) -> Table:
    parts = [
        f"<b>{style.escape_text(heading.drug)}</b>",
        style.escape_text(heading.dosage),
        *(TAG_MARKUP.format(style.escape_text(tag)) for tag in heading.tags),
    ]
    title = Paragraph(" &nbsp; ".join(parts), style.ORDER_TITLE)
    rows = [[title, style.build_paragraph(heading.details, style.MUTED_RIGHT)]]
    commands: list[tuple[object, ...]] = [
        ("FONT", (0, 0), (-1, -1), style.REGULAR_FONT),
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("TOPPADDING", (0, 0), (-1, -1), 0),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 3),
        ("TOPPADDING", (0, 0), (-1, 0), 4),
    ]
    if heading.instructions:
        rows.append([style.build_paragraph(heading.instructions), ""])
        commands.append(("SPAN", (0, 1), (-1, 1)))
    return Table(rows, [style.CONTENT_WIDTH * 0.7, style.CONTENT_WIDTH * 0.3], style=commands)


def build_block_flowables(block: Block, days: list[date]) -> list[Flowable]:
    heading = block.heading
    if len(heading.instructions) <= MAX_HEADING_INSTRUCTIONS_LENGTH:
        return [KeepTogether(build_block_table(block, days))]
    # A heading can't be split over pages, but a paragraph can.
    short_heading = replace(heading, instructions="Read the instructions below this order.")
    return [
        KeepTogether(build_block_table(replace(block, heading=short_heading), days)),
        style.build_paragraph(f"Instructions for {heading.drug}: {heading.instructions}"),
        Spacer(0, BLOCK_GAP),
    ]


def build_block_table(block: Block, days: list[date]) -> Table:
    day_width = (style.CONTENT_WIDTH - LABEL_WIDTH) / len(days)
    rows: list[list[object]] = [
        [build_heading_content(block.heading), *[""] * len(days)],
        ["", *(f"{day:%a}"[:2] + f" {day.day}" for day in days)],
    ]
    heights: list[float | None] = [None, DAY_ROW_HEIGHT]
    shading = []
    for row_index, row in enumerate(block.rows, start=HEADER_ROW_COUNT):
        height = SIGNING_ROW_HEIGHT if row.is_for_signing else AMOUNT_ROW_HEIGHT
        rows.append([row.label, *(CellContent(cell, day_width, height) for cell in row.cells)])
        heights.append(height)
        shading += [
            ("BACKGROUND", (column, row_index), (column, row_index), style.SHADE)
            for column, cell in enumerate(row.cells, start=1)
            if cell.is_shaded
        ]
    week_rules = [
        ("LINEBEFORE", (column, 1), (column, -1), 1, style.MUTED_INK)
        for column, day in enumerate(days, start=1)
        if day.weekday() == 0
    ]
    return Table(
        rows,
        [LABEL_WIDTH, *[day_width] * len(days)],
        heights,
        style=[*BLOCK_COMMANDS, *shading, *week_rules],
        repeatRows=HEADER_ROW_COUNT,
        spaceAfter=BLOCK_GAP,
    )
