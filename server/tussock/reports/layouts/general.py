"""The layout of every form that names no other."""

from reportlab.platypus import Flowable

from tussock.reports.content.answers import SurveyContent
from tussock.reports.content.formatting import format_answer, format_output, format_override
from tussock.reports.pdf import style
from tussock.reports.pdf.style import Brand
from tussock.reports.pdf.tables import ROW_RULES, build_table
from tussock.reports.pdf.text import build_text, build_title

LABEL_WIDTH = 190


def build_general_layout(survey: SurveyContent, brand: Brand) -> list[Flowable]:
    lines = []
    for _, answer in survey.values.walk_answers():
        lines.append((answer.field.label, f"{format_answer(answer)}\n{format_override(answer)}"))
        if answer.field.type == "computed" and answer.value:
            for output in answer.field.outputs[1:]:
                lines.append((output.label, format_output(output, answer.value.get(output.key))))
    rows = [[build_text(label, style.LABEL), build_text(text.strip())] for label, text in lines]
    widths = [LABEL_WIDTH, style.CONTENT_WIDTH - LABEL_WIDTH]
    return [
        build_title(survey.name, brand),
        build_text(survey.form.name),
        build_table(rows, widths, [ROW_RULES]),
    ]
