from tussock.sync.parsing import parse_record
from tussock.sync.receipts import verify_receipt

# The numbers are those that JSON libraries format differently.
SURVEY_JSON = r"""{
    "type": "survey",
    "id": "9198bfde-81a5-47e1-8576-b0ae26c68cc2",
    "projectId": "6ddf4e66-c17d-40b8-9fa0-eb4a63e88dea",
    "templateId": "4270e814-d6fd-4b97-820f-a3350b0c464f",
    "authorId": "42ff6a44-bf2e-4421-9560-0eae238bdf79",
    "name": "SP-JM-1",
    "status": "draft",
    "createdAt": "2026-04-14T17:00:00.000Z",
    "updatedAt": "2026-04-14T17:30:00.250Z",
    "values": {
        "site": "K\u0101neʻohe\n",
        "numbers": [38.50000001, 0.000001, 1e+21, 100000000000000000000]
    }
}"""


def test_receipt_that_version_0_1_issued_still_verifies():
    record = parse_record(SURVEY_JSON.encode())

    assert verify_receipt(b"key", record, "2026-04-14T18:00:00.000Z/ncX6-6f157heIykHvPPl")
