"""What every page carries: who and which month it is about, and its number."""

from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, PageTemplate, Spacer, Table

from roundwell.reports import pdf_style as style
from roundwell.reports.records import ChartRecords
from roundwell.reports.wording import format_allergies, format_date, format_instant

MAX_HEADER_ALLERGY_LENGTH = 400
HEADER_GAP = 9
FOOTER_BOTTOM = 18
PAGE_NUMBER_WIDTH = 70
PAGE_COUNT_LEFT = style.PAGE_WIDTH - style.MARGIN - 12
PAGE_NUMBER_BASELINE = FOOTER_BOTTOM + 3
PAGE_COUNT_FORM = "pageCount"


class PageCountCanvas(Canvas):  # type: ignore[misc]  # reportlab has no type information.
    """Defines the page count, which each page refers to, once the last page is known."""

    def save(self) -> None:
        page_count = self.getPageNumber() - 1
        self.beginForm(PAGE_COUNT_FORM)
        self.setFont(style.BOLD_FONT, 8)
        self.drawString(PAGE_COUNT_LEFT, PAGE_NUMBER_BASELINE, str(page_count))
        self.endForm()
        super().save()


def has_long_allergy_list(records: ChartRecords) -> bool:
    return len(format_allergies(records.patient.allergies)) > MAX_HEADER_ALLERGY_LENGTH


def build_long_allergy_list(records: ChartRecords) -> list[Flowable]:
    if not has_long_allergy_list(records):
        return []
    text = format_allergies(records.patient.allergies)
    return [style.build_paragraph(text, style.STRONG), Spacer(0, HEADER_GAP)]


def build_header(records: ChartRecords) -> Table:
    patient = records.patient
    identity = f"Born {format_date(patient.birth_date)} · Care number {patient.care_number}"
    allergies = format_allergies(patient.allergies)
    if has_long_allergy_list(records):
        allergies = "Allergies: see the full list on page 1"
    rows = [
        [
            style.build_paragraph(patient.name, style.PATIENT_NAME),
            style.build_paragraph(f"{records.days[0]:%B %Y}", style.CHART_TITLE),
        ],
        [
            style.build_paragraph(identity, style.ORDER_TITLE),
            style.build_paragraph("Medication administration chart", style.MUTED_RIGHT),
        ],
        [style.build_paragraph(allergies, style.ALLERGIES), ""],
    ]
    has_allergies = bool(patient.allergies)
    commands = [
        ("FONT", (0, 0), (-1, -1), style.REGULAR_FONT, 8, 10),
        ("VALIGN", (0, 0), (-1, 1), "TOP"),
        ("VALIGN", (0, 2), (-1, 2), "MIDDLE"),
        ("LEFTPADDING", (0, 0), (-1, 1), 0),
        ("RIGHTPADDING", (0, 0), (-1, 1), 0),
        ("TOPPADDING", (0, 0), (-1, 1), 0),
        ("BOTTOMPADDING", (0, 1), (-1, 1), 5),
        ("SPAN", (0, 2), (-1, 2)),
        ("BOX", (0, 2), (-1, 2), *((1.2, style.RED) if has_allergies else (0.35, style.RULE))),
        ("BACKGROUND", (0, 2), (-1, 2), style.PALE_RED if has_allergies else None),
    ]
    return Table(rows, [style.CONTENT_WIDTH * 0.78, style.CONTENT_WIDTH * 0.22], style=commands)


def build_footer(records: ChartRecords) -> Flowable:
    state = records.state
    exported_at = format_instant(state.now, state.time_zone)
    return style.build_paragraph(
        f"Roundwell · {records.organisation_name} · {records.team_name} · Exported by "
        f"{records.exported_by} on {exported_at} ({state.time_zone.key}); later entries and order "
        "changes are not shown. Symbols are explained after the last medicine.",
        style.MUTED,
    )


def build_page_template(records: ChartRecords) -> PageTemplate:
    header, footer = build_header(records), build_footer(records)
    _, header_height = header.wrap(style.CONTENT_WIDTH, style.PAGE_HEIGHT)
    _, footer_height = footer.wrap(style.CONTENT_WIDTH - PAGE_NUMBER_WIDTH, style.PAGE_HEIGHT)
    header_bottom = style.PAGE_HEIGHT - style.MARGIN - header_height
    body_bottom = FOOTER_BOTTOM + footer_height + HEADER_GAP

    def draw_page(canvas: Canvas, _document: BaseDocTemplate) -> None:
        header.drawOn(canvas, style.MARGIN, header_bottom)
        footer.drawOn(canvas, style.MARGIN, FOOTER_BOTTOM)
        canvas.setFont(style.BOLD_FONT, 8)
        canvas.drawRightString(
            PAGE_COUNT_LEFT, PAGE_NUMBER_BASELINE, f"Page {canvas.getPageNumber()} of "
        )
        canvas.doForm(PAGE_COUNT_FORM)

    body_height = header_bottom - HEADER_GAP - body_bottom
    frame = Frame(style.MARGIN, body_bottom, style.CONTENT_WIDTH, body_height, 0, 0, 0, 0)
    return PageTemplate(frames=[frame], onPage=draw_page)
