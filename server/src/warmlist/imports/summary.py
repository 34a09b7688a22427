from pydantic import TypeAdapter

from warmlist.imports.deferred_cadence import count_deferrable_contacts
from warmlist.imports.models import Import
from warmlist.imports.rows import SKIPPED_ROW_CODES, IssueReport
from warmlist.imports.schemas import ImportIssue, ImportIssueExample, ImportSummary

_REPORT_ADAPTER = TypeAdapter(IssueReport)
_DERIVED_FIELDS = {"merged_count", "is_cadence_deferred"}


def load_report(current_import: Import) -> IssueReport:
    return _REPORT_ADAPTER.validate_python(current_import.report)


def store_report(current_import: Import, report: IssueReport) -> None:
    current_import.report = _REPORT_ADAPTER.dump_python(report, mode="json")


def build_summary(current_import: Import) -> ImportSummary:
    report = load_report(current_import)
    deferred_count = count_deferrable_contacts(current_import)
    issues = [
        ImportIssue(
            code=code,
            count=count,
            is_row_skipped=code in SKIPPED_ROW_CODES,
            examples=[ImportIssueExample.model_validate(entry) for entry in report.examples[code]],
        )
        for code, count in report.counts.items()
    ]
    return ImportSummary(
        **current_import.model_dump(include=set(ImportSummary.model_fields) - _DERIVED_FIELDS),
        merged_count=max(0, current_import.merged_count),
        skipped_row_count=report.skipped_row_count,
        deferred_contact_count=deferred_count,
        is_cadence_deferred=current_import.is_cadence_deferred and deferred_count > 0,
        issues=sorted(issues, key=lambda issue: (not issue.is_row_skipped, -issue.count)),
    )
