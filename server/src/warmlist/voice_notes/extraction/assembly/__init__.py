"""Stage 4: from parsed clauses to items. Start at `assembler`. No other stage has state."""
