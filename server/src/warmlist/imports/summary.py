from warmlist.core.clock import get_current_time
from warmlist.imports.deferred_cadence import count_deferrable_contacts
from warmlist.imports.models import Import
from warmlist.imports.reports import load_report
from warmlist.imports.rows import SKIPPED_ROW_CODES
from warmlist.imports.schemas import ImportIssue, ImportIssueExample, ImportSummary

_DERIVED_FIELDS = {"is_cadence_deferred", "undo_status"}


def build_summary(current_import: Import) -> ImportSummary:
    report = load_report(current_import)
    deferred_count = count_deferrable_contacts(current_import)
    is_undoable = current_import.is_undoable(get_current_time())
    issues = [
        ImportIssue(
            code=code,
            count=count,
            is_row_skipped=code in SKIPPED_ROW_CODES,
            examples=[
                ImportIssueExample.model_validate(entry) for entry in report.examples.get(code, ())
            ],
        )
        for code, count in report.counts.items()
    ]
    return ImportSummary(
        **current_import.model_dump(include=set(ImportSummary.model_fields) - _DERIVED_FIELDS),
        # A restarted import has created contacts that its rows have not reached again yet.
        merged_count=max(0, current_import.applied_count - current_import.created_count),
        skipped_row_count=report.skipped_row_count,
        deferred_contact_count=deferred_count,
        is_cadence_deferred=current_import.is_cadence_deferred and deferred_count > 0,
        undo_status=current_import.undo_status or ("available" if is_undoable else "unavailable"),
        issues=sorted(issues, key=lambda issue: (not issue.is_row_skipped, -issue.count)),
    )
