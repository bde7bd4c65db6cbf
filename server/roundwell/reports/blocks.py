"""The chart's grid as plain data: a block for each order, and a row for each time of day."""

from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, time
from uuid import UUID

from roundwell.administrations.expected_values import find_absence_cause
from roundwell.administrations.models import AdministrationStatus
from roundwell.administrations.plan import is_generated
from roundwell.administrations.schemas import AdministrationResponse
from roundwell.administrations.status import SIGNED_STATUSES
from roundwell.anticoagulation.advice import get_advised_dose
from roundwell.decimals import format_decimal
from roundwell.orders.models import DoseSource, MedicationOrder, OrderStatus
from roundwell.orders.schedule import convert_to_instant, list_dose_times
from roundwell.reports.cells import EMPTY_BOX, NO_DOSE, Cell, build_cancelled_cell, build_cell
from roundwell.reports.headings import Heading, build_earlier_heading, build_heading
from roundwell.reports.records import ChartRecords

DEFAULT_AS_NEEDED_ROWS = 3
MAX_EMPTY_AS_NEEDED_ROWS = 6
NO_ADVICE_TEXT = "?"

Doses = list[AdministrationResponse]


@dataclass(frozen=True)
class Row:
    label: str
    # One for each day of the month.
    cells: list[Cell]
    is_for_signing: bool = True


@dataclass(frozen=True)
class Block:
    heading: Heading
    rows: list[Row]


def get_version_key(medication: MedicationOrder | AdministrationResponse) -> tuple[object, ...]:
    """Doses share a block only while its heading is true for each of them."""
    has_fixed_dose = medication.dose_source is DoseSource.ORDER and not medication.is_as_needed
    return (
        (medication.drug, medication.strength, medication.unit, medication.route),
        (medication.dose_source, medication.is_as_needed),
        medication.dose if has_fixed_dose else None,
    )


def is_charted(dose: AdministrationResponse) -> bool:
    """An as-needed dose that was only prepared is no entry."""
    return not dose.is_as_needed or dose.status in SIGNED_STATUSES or bool(dose.reports)


def is_running(order: MedicationOrder | None, day: date) -> bool:
    if order is None or order.status is OrderStatus.STOPPED:
        return False
    return order.start_date <= day <= (order.end_date or date.max)


@dataclass(frozen=True)
class BlockBuilder:
    """A method's `order` is None for an earlier version, which has no doses still to come."""

    records: ChartRecords
    initials: Mapping[UUID, str]
    noted_ids: set[UUID]

    def build_blocks(self) -> list[Block]:
        doses_by_order: dict[UUID, Doses] = defaultdict(list)
        for dose in filter(is_charted, self.records.administrations):
            doses_by_order[dose.order_id].append(dose)
        orders = sorted(
            self.records.orders,
            key=lambda item: (item[0].is_as_needed, item[0].drug.casefold(), item[0].start_date),
        )
        return [
            block
            for order, pharmacy_name in orders
            for block in self.build_order_blocks(order, pharmacy_name, doses_by_order[order.id])
        ]

    def build_order_blocks(
        self, order: MedicationOrder, pharmacy_name: str, doses: Doses
    ) -> list[Block]:
        versions: dict[tuple[object, ...], Doses] = defaultdict(list)
        for dose in doses:
            versions[get_version_key(dose)].append(dose)
        current_doses = versions.pop(get_version_key(order), [])
        blocks = [
            Block(build_earlier_heading(earlier[-1], pharmacy_name), self.build_rows(None, earlier))
            for earlier in versions.values()
        ]
        if current_doses or any(is_running(order, day) for day in self.records.days):
            heading = build_heading(order, pharmacy_name, self.records)
            blocks.append(Block(heading, self.build_rows(order, current_doses)))
        return blocks

    def build_rows(self, order: MedicationOrder | None, doses: Doses) -> list[Row]:
        medication = order or doses[0]
        if medication.is_as_needed:
            return self.build_as_needed_rows(order, doses)
        rows = self.build_scheduled_rows(order, doses)
        if medication.dose_source is DoseSource.ADVICE:
            rows.insert(0, self.build_advice_row(order, doses))
        return rows

    def build_dose_cell(self, dose: AdministrationResponse) -> Cell:
        time_zone = self.records.state.time_zone
        return build_cell(dose, self.initials, time_zone, has_note=dose.id in self.noted_ids)

    def list_planned_times(self, order: MedicationOrder | None, day: date) -> list[time]:
        """Return the order's times on a day whose administrations don't exist yet."""
        if order is None or not is_running(order, day) or is_generated(day, self.records.state):
            return []
        return list_dose_times(order, day)

    def build_planned_cell(self, order: MedicationOrder, day: date, local_time: time) -> Cell:
        state = self.records.state
        if cause := find_absence_cause(state, convert_to_instant(day, local_time, state.time_zone)):
            return build_cancelled_cell(cause)
        if order.dose_source is DoseSource.ADVICE and get_advised_dose(state.advice, day) == 0:
            return NO_DOSE
        return EMPTY_BOX

    def build_scheduled_rows(self, order: MedicationOrder | None, doses: Doses) -> list[Row]:
        cells: dict[time, dict[date, list[Cell]]] = defaultdict(lambda: defaultdict(list))
        for dose in doses:
            local_time = dose.scheduled_time or time.min
            cells[local_time][dose.scheduled_date].append(self.build_dose_cell(dose))
        if order:
            for day in self.records.days:
                for local_time in self.list_planned_times(order, day):
                    cells[local_time][day].append(self.build_planned_cell(order, day, local_time))
        # Moved times can give one day two doses at the same time, which takes a second row.
        return [
            Row(f"{local_time:%H:%M}", self.select_cells(cells[local_time], index))
            for local_time in sorted(cells)
            for index in range(max(map(len, cells[local_time].values())))
        ]

    def select_cells(self, cells_by_day: Mapping[date, list[Cell]], index: int) -> list[Cell]:
        day_cells = (cells_by_day.get(day, []) for day in self.records.days)
        return [cells[index] if index < len(cells) else NO_DOSE for cells in day_cells]

    def build_as_needed_rows(self, order: MedicationOrder | None, doses: Doses) -> list[Row]:
        cells: dict[date, list[Cell]] = {day: [] for day in self.records.days}
        for dose in sorted(doses, key=lambda dose: dose.acted_at or dose.due_at):
            cells[dose.scheduled_date].append(self.build_dose_cell(dose))
        daily_limit = order.max_administrations_per_24_hours if order else None
        box_count = min(daily_limit or DEFAULT_AS_NEEDED_ROWS, MAX_EMPTY_AS_NEEDED_ROWS)
        for day in self.records.days:
            if day >= self.records.state.today and is_running(order, day):
                cells[day] += [EMPTY_BOX] * (box_count - len(cells[day]))
        row_count = max(map(len, cells.values()))
        return [
            Row(f"Dose {index + 1}", self.select_cells(cells, index)) for index in range(row_count)
        ]

    def build_advice_row(self, order: MedicationOrder | None, doses: Doses) -> Row:
        amounts = {
            day: get_advised_dose(self.records.state.advice, day)
            for day in self.records.days
            if self.list_planned_times(order, day)
        }
        for dose in doses:
            if dose.status is not AdministrationStatus.CANCELLED:
                amounts[dose.scheduled_date] = dose.dose
        cells = {
            day: [Cell(text=NO_ADVICE_TEXT if amount is None else format_decimal(amount))]
            for day, amount in amounts.items()
        }
        return Row("mg", self.select_cells(cells, 0), is_for_signing=False)
