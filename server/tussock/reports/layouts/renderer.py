"""Walks a list of answers and prints each in the form that its type and size need."""

from abc import ABC, abstractmethod
from collections.abc import Iterable
from itertools import groupby

from reportlab.platypus import Flowable

from tussock.reports.content.answers import Answer, PhotoSet, Row
from tussock.reports.content.values import Geometry
from tussock.reports.layouts.blocks import (
    build_figure,
    build_flag_table,
    build_row_table,
    list_answered_columns,
)
from tussock.reports.pdf.headings import build_subheading

MAX_TABLE_COLUMN_COUNT = 7
NAME_KEYS = {"scientificName", "commonName"}


def count_photo_fields(answers: Iterable[Answer]) -> int:
    return sum(isinstance(answer.value, PhotoSet) for answer in answers)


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

    def fits_table_row(self, row: Row) -> bool:
        answers = row.answers.values()
        return count_photo_fields(answers) < 2 and not any(map(self.is_block, answers))

    def build_block(self, answer: Answer) -> list[Flowable]:
        if isinstance(answer.value, Geometry):
            return build_flag_table(answer)
        if not answer.rows:
            return build_figure(answer)
        is_narrow = len(list_answered_columns(answer)) <= MAX_TABLE_COLUMN_COUNT
        if is_narrow and all(map(self.fits_table_row, answer.rows)):
            return build_row_table(answer)
        # A checklist's item is already the row's label.
        keys = [field.key for field in list_answered_columns(answer) if field.key != "id"]
        flowables = []
        for row in answer.rows:
            answers = [row.answers[key] for key in keys if key in row.answers]
            flowables += [build_subheading(row.label), *self.build_answers(answers)]
        return flowables

    def build_answers(self, answers: list[Answer]) -> list[Flowable]:
        flowables = []
        for group in split_at_headings(answers):
            first_field = group[0].field
            is_repeated = self.is_block(group[0]) and first_field.label.endswith(
                first_field.heading
            )
            if first_field.heading and not is_repeated:
                flowables.append(build_subheading(first_field.heading))
            for is_block, run in groupby(group, self.is_block):
                if is_block:
                    flowables += [
                        flowable for answer in run for flowable in self.build_block(answer)
                    ]
                else:
                    flowables += self.build_fields(list(run))
        return flowables
