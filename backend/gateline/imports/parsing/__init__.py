"""Turns a CSV, tab-separated or XLSX file into tickets, without database access."""
