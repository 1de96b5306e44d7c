"""The layouts that print one survey."""
