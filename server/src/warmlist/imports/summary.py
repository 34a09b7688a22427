from pydantic import TypeAdapter

from warmlist.imports.deferred_cadence import is_deferral_due
from warmlist.imports.models import Import
from warmlist.imports.rows import SKIPPED_ROW_CODES, IssueReport
from warmlist.imports.schemas import ImportIssue, ImportIssueExample, ImportSummary

_REPORT_ADAPTER = TypeAdapter(IssueReport)


def load_report(current_import: Import) -> IssueReport:
    return _REPORT_ADAPTER.validate_python(current_import.report)


def store_report(current_import: Import, report: IssueReport) -> None:
    current_import.report = _REPORT_ADAPTER.dump_python(report, mode="json")


def build_summary(current_import: Import) -> ImportSummary:
    report = load_report(current_import)
    deferred_count = current_import.other_tier_count if is_deferral_due(current_import) else 0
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
        **current_import.model_dump(include=set(ImportSummary.model_fields) - {"merged_count"}),
        merged_count=max(0, current_import.merged_count),
        skipped_row_count=report.skipped_row_count,
        deferred_contact_count=deferred_count,
        issues=sorted(issues, key=lambda issue: (not issue.is_row_skipped, -issue.count)),
    )
