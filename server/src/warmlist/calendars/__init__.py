"""Reads calendars into one event type and stores their meetings."""
