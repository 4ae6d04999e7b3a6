"""Totals, exports, the live monitor and mails to the organizer."""
