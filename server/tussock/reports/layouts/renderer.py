"""Walks a list of answers and prints each in the form that its type and size need."""

from abc import ABC, abstractmethod
from collections.abc import Iterable
from itertools import chain, groupby

from reportlab.platypus import Flowable

from tussock.reports.content.answers import Answer, PhotoSet, Row
from tussock.reports.content.form import FormField, FormSection
from tussock.reports.content.formatting import format_answer
from tussock.reports.content.values import Geometry
from tussock.reports.layouts.blocks import (
    build_figure,
    build_flag_table,
    build_photo_pairs,
    build_row_table,
    has_inline_photos,
    list_answered_columns,
)
from tussock.reports.pdf.headings import Heading, build_section_heading, build_subheading
from tussock.reports.pdf.style import Brand

MAX_TABLE_COLUMN_COUNT = 7
MAX_CELL_TEXT_LENGTH = 250
NAME_KEYS = {"scientificName", "commonName", "indicatorStatus"}


def name_row(field: FormField, row: Row) -> str:
    """Return row's label, after its field's unless that would repeat it."""
    is_repeated = field.type == "table" and field.label.startswith(field.row_label)
    return row.label if is_repeated else f"{field.label}: {row.label}"


def split_at_headings(answers: Iterable[Answer]) -> list[list[Answer]]:
    groups: list[list[Answer]] = []
    for answer in answers:
        if answer.field.heading or not groups:
            groups.append([])
        groups[-1].append(answer)
    return groups


class AnswerRenderer(ABC):
    @abstractmethod
    def build_fields(self, answers: list[Answer]) -> list[Flowable]:
        """Print consecutive answers that are not blocks."""

    def is_block(self, answer: Answer) -> bool:
        """Return whether answer takes the page's full width under its own subheading."""
        if answer.field.type == "drawing":
            # An empty signature prints a line to sign on paper.
            return answer.value is not None or (answer.field.is_signature and answer.is_blank)
        if isinstance(answer.value, PhotoSet):
            return answer.field.is_full_page
        if isinstance(answer.value, Geometry):
            return bool(answer.value.flags)
        if answer.field.type == "species" and len(answer.rows) == 1:
            return any(field.key not in NAME_KEYS for field in list_answered_columns(answer))
        return bool(answer.rows)

    def fits_table_cell(self, answer: Answer) -> bool:
        is_long = len(format_answer(answer)) > MAX_CELL_TEXT_LENGTH
        return not (is_long or has_inline_photos(answer) or self.is_block(answer))

    def build_block(self, answer: Answer) -> list[Flowable]:
        if isinstance(answer.value, Geometry):
            return build_flag_table(answer)
        if not answer.rows:
            return build_figure(answer)
        is_narrow = len(list_answered_columns(answer)) <= MAX_TABLE_COLUMN_COUNT
        cells = (cell for row in answer.rows for cell in row.answers.values())
        if is_narrow and all(map(self.fits_table_cell, cells)):
            return build_row_table(answer)
        # A checklist's item is already the row's label.
        keys = [field.key for field in list_answered_columns(answer) if field.key != "id"]
        flowables: list[Flowable] = []
        for row in answer.rows:
            answers = [row.answers[key] for key in keys if key in row.answers]
            flowables += [build_subheading(name_row(answer.field, row)), *self.build_group(answers)]
        return flowables

    def build_group(self, answers: list[Answer]) -> list[Flowable]:
        flowables: list[Flowable] = []
        for is_block, grouped_answers in groupby(answers, self.is_block):
            run = list(grouped_answers)
            if is_block:
                flowables += chain.from_iterable(map(self.build_block, run))
            else:
                flowables += [*self.build_fields(run), *build_photo_pairs(run)]
        return flowables

    def needs_heading(self, answer: Answer) -> bool:
        """Return whether answer's field has a heading that its own label does not repeat."""
        heading, label = answer.field.heading, answer.field.label
        return bool(heading) and not (self.is_block(answer) and label.endswith(heading))

    def build_answers(self, answers: list[Answer]) -> list[Flowable]:
        flowables: list[Flowable] = []
        for group in split_at_headings(answers):
            if self.needs_heading(group[0]):
                flowables.append(build_subheading(group[0].field.heading))
            flowables += self.build_group(group)
        return flowables

    def build_section(
        self, section: FormSection, answers: list[Answer], brand: Brand
    ) -> list[Flowable]:
        flowables = self.build_answers(answers)
        if not section.label:
            return flowables
        first = next(iter(flowables), None)
        if isinstance(first, Heading) and first.getPlainText() == section.label:
            flowables = flowables[1:]
        return [build_section_heading(section.label, brand), *flowables]
