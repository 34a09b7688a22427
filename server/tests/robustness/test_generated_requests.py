"""Schemathesis generates valid and invalid requests for every operation in openapi.json."""

import socket
from dataclasses import replace
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

schema = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")


def resolve_no_host(host):
    raise socket.gaierror(socket.EAI_NONAME, "generated hosts never resolve")


@pytest.fixture
def services(services):
    return replace(services, resolver=resolve_no_host)


@schema.parametrize()
@settings(max_examples=20, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_documented_response_and_no_5xx(case, base_url, account):
    response = case.call(base_url=base_url, headers={"Authorization": f"Bearer {account.token}"})

    case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])
