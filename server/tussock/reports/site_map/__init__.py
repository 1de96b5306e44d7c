"""The report's map of survey locations and project layers."""
