"""Loads a selection of surveys as the typed, redacted values that reports and exports print."""
