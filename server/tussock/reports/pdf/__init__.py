"""The styles, flowables and page frame that every part of a report shares."""
