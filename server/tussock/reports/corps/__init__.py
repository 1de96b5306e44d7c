"""The wetland determination data sheet, in the layout of the Corps' ENG Form 6116 series."""
