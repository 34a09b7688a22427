from warmlist.accounts import jobs as accounts
from warmlist.billing import jobs as billing
from warmlist.briefcase import jobs as briefcase
from warmlist.connectors import jobs as connectors
from warmlist.imports import jobs as imports
from warmlist.shortlists import jobs as shortlists
from warmlist.signals import jobs as signals
from warmlist.voice_notes import jobs as voice_notes

TASKS = (*accounts.TASKS, *briefcase.TASKS, *connectors.TASKS, *imports.TASKS, *voice_notes.TASKS)

SCHEDULED_JOBS = (
    *accounts.SCHEDULED_JOBS,
    *billing.SCHEDULED_JOBS,
    *connectors.SCHEDULED_JOBS,
    *imports.SCHEDULED_JOBS,
    *shortlists.SCHEDULED_JOBS,
    *signals.SCHEDULED_JOBS,
    *voice_notes.SCHEDULED_JOBS,
)
