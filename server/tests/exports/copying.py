import csv
import io

from tests.support.imports import complete_import, import_vcards


def export_csv_rows(account):
    text = account.client.get("/exports/contacts.csv").content.decode("utf-8-sig")
    return list(csv.reader(io.StringIO(text)))


def copy_by_csv(exporting_account, importing_account):
    return complete_import(importing_account, "crm_csv", rows=export_csv_rows(exporting_account))


def copy_by_vcard(exporting_account, importing_account):
    text = exporting_account.client.get("/exports/contacts.vcf").text
    return import_vcards(importing_account, text)
