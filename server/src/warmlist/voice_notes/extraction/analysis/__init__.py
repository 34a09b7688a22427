"""Questions about one phrase that several stages ask: has it a verb, which date is its due date?"""
