"""Matchers for the action in a follow-up. Each returns None for one that it cannot phrase."""
