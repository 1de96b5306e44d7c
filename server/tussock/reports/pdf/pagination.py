"""Conditional page breaks that keep a heading or a last line from being alone on a page.

ReportLab's keepWithNext would move a whole table to the next page instead of splitting it.
"""

from reportlab.platypus import ActionFlowable, CondPageBreak, Flowable, PageBreak, Table

from tussock.reports.pdf import style
from tussock.reports.pdf.figures import Figure
from tussock.reports.pdf.headings import Heading
from tussock.reports.pdf.tables import MIN_SPLIT_HEIGHT

# Enough for a table's header and the start of its first row.
MIN_CONTENT_HEIGHT = 70
MIN_LAST_PAGE_HEIGHT = 110
# Enough for a certification with two signed statements.
MAX_MOVED_HEIGHT = 440


def measure_height(flowable: Flowable) -> float:
    if isinstance(flowable, ActionFlowable | CondPageBreak):
        return 0
    _, height = flowable.wrap(style.CONTENT_WIDTH, style.CONTENT_HEIGHT)
    return float(flowable.getSpaceBefore() + height + flowable.getSpaceAfter())


def measure_opening(flowables: list[Flowable], start: int) -> float:
    """Return the height of the headings at index start and of the content that must follow."""
    heading_height = content_height = 0.0
    for index in range(start, len(flowables)):
        flowable = flowables[index]
        if isinstance(flowable, Heading) and not content_height:
            heading_height += measure_height(flowable)
        elif isinstance(flowable, Figure) and not content_height:
            return heading_height + measure_height(flowable)
        elif isinstance(flowable, Heading | PageBreak) or content_height >= MIN_CONTENT_HEIGHT:
            break
        else:
            content_height += measure_height(flowable)
    can_split = content_height >= 2 * MIN_SPLIT_HEIGHT
    return heading_height + (MIN_CONTENT_HEIGHT if can_split else content_height)


def keep_headings_with_content(flowables: list[Flowable]) -> list[Flowable]:
    story = flowables[:1]
    for index, flowable in enumerate(flowables[1:], start=1):
        if isinstance(flowable, Heading) and not isinstance(
            story[-1], Heading | PageBreak | ActionFlowable
        ):
            story.append(CondPageBreak(measure_opening(flowables, index)))
        story.append(flowable)
    return story


def keep_section_whole(flowables: list[Flowable]) -> list[Flowable]:
    """Move a section of at most MAX_MOVED_HEIGHT to a new page instead of splitting it."""
    height = sum(map(measure_height, flowables))
    return [CondPageBreak(height), *flowables] if 0 < height <= MAX_MOVED_HEIGHT else flowables


def keep_ending_together(flowables: list[Flowable]) -> list[Flowable]:
    """Move a form's last lines to a new page together, so that a signature is not alone there."""
    height = 0.0
    for index in reversed(range(1, len(flowables))):
        height += measure_height(flowables[index])
        if height > MAX_MOVED_HEIGHT:
            break
        has_text = any(isinstance(flowable, Table) for flowable in flowables[index:])
        if (
            has_text
            and height >= MIN_LAST_PAGE_HEIGHT
            and not isinstance(flowables[index - 1], Heading)
        ):
            return [*flowables[:index], CondPageBreak(height), *flowables[index:]]
    return flowables
