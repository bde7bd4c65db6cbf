"""The monthly administration chart as a PDF."""

from io import BytesIO
from pathlib import Path
from threading import Lock

from reportlab.platypus import BaseDocTemplate, Flowable

from roundwell.reports import pdf_style as style
from roundwell.reports.blocks import BlockBuilder
from roundwell.reports.initials import assign_initials, collect_names
from roundwell.reports.notes import list_notes
from roundwell.reports.pdf_grid import build_block_flowables
from roundwell.reports.pdf_page import (
    PageCountCanvas,
    build_long_allergy_list,
    build_page_template,
)
from roundwell.reports.pdf_sections import (
    build_inr_section,
    build_key_section,
    build_notes_section,
    build_staff_section,
)
from roundwell.reports.records import ChartRecords

# reportlab shares each font's parser between documents.
RENDER_LOCK = Lock()


def build_story(records: ChartRecords) -> list[Flowable]:
    time_zone = records.state.time_zone
    # Marked before abbreviating, so that the initials are printable and still unique.
    names = {
        user_id: style.mark_missing_glyphs(name)
        for user_id, name in collect_names(records.administrations).items()
    }
    initials = assign_initials(names)
    notes = list_notes(records)
    builder = BlockBuilder(records, initials, {note.administration_id for note in notes})
    grid = [
        flowable
        for block in builder.build_blocks()
        for flowable in build_block_flowables(block, records.days)
    ]
    return [
        *build_long_allergy_list(records),
        *(grid or [style.build_paragraph("No medication orders in this month.")]),
        *build_key_section(),
        *build_staff_section(names, initials),
        *build_inr_section(records.measurements, time_zone),
        *build_notes_section(notes, time_zone),
    ]


def render_chart(records: ChartRecords, font_path: Path, bold_font_path: Path) -> bytes:
    output = BytesIO()
    with RENDER_LOCK:
        style.register_fonts(font_path, bold_font_path)
        document = BaseDocTemplate(
            output,
            pagesize=(style.PAGE_WIDTH, style.PAGE_HEIGHT),
            pageTemplates=[build_page_template(records)],
            title=f"Medication administration chart, {records.days[0]:%B %Y}",
            author=records.organisation_name,
            creator="Roundwell",
            lang="en",
            initialFontName=style.REGULAR_FONT,
        )
        document.build(build_story(records), canvasmaker=PageCountCanvas)
    return output.getvalue()
