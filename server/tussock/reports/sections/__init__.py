"""The parts of a report that cover the whole selection."""
