from harness.fault_injection import inject_faults
from harness.stack import start_stack


def test_every_accepted_mail_arrives_although_each_service_is_killed():
    with start_stack(short_delays=True) as stack:
        report = inject_faults(stack, alert_count=60, account_count=5, round_count=1, seed=1)

    assert (report.expected_count, report.lost_count, report.misreported_count) == (300, 0, 0)
    assert report.duplicate_count <= report.max_duplicate_count
