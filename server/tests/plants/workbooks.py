from io import BytesIO

from openpyxl import Workbook

HEADER = ["Scientific Name", "AGCP", "AW", "AK", "Common Name"]
BALTIC_RUSH = ["Juncus balticus", "OBL", "FACW", None, "Baltic Rush"]


def build_workbook(*rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    file = BytesIO()
    workbook.save(file)
    return file.getvalue()
