# Prometheus's alerting rules for a scrape job named "salon". docs/on-call.md says what to do about each.
groups:
  - name: salon
    rules:
      - alert: SalonNotReady
        expr: up{job="salon"} == 0 or salon_ready == 0
        for: 2m
        labels: { severity: page }
        annotations: { summary: A process is down or cannot use the database }

      - alert: SalonErrors
        expr: >
          sum(rate(salon_requests_total{status=~"5.."}[5m])) / sum(rate(salon_requests_total[5m])) > 0.02
        for: 5m
        labels: { severity: page }
        annotations: { summary: Over 2% of requests fail }

      - alert: SalonSlow
        expr: >
          histogram_quantile(0.99, sum by (le) (
            rate(salon_request_seconds_bucket{route!~".* /(operator/(imports|exports|models)|stations).*"}[5m])
          )) > 1
        for: 10m
        labels: { severity: page }
        annotations: { summary: One request in a hundred takes over a second }

      - alert: SalonPoolFull
        expr: salon_database_waiting > 0
        for: 5m
        labels: { severity: ticket }
        annotations: { summary: Requests keep waiting for a database connection }

      - alert: SalonFeedOverloaded
        expr: sum by (limit) (rate(salon_feed_refused_total[5m])) > 0
        for: 10m
        labels: { severity: ticket }
        annotations: { summary: The feed keeps turning requests away }

      - alert: SalonMachinesWrong
        expr: max by (state) (salon_machines{state!="working"}) > 0
        for: 30m
        labels: { severity: ticket }
        annotations: { summary: A ticket machine is silent or wrong }

      - alert: SalonManyMachinesSilent
        expr: >
          max(salon_machines{state="silent"}) > 5
          and max(salon_machines{state="silent"}) > 0.2 * sum(max by (state) (salon_machines))
        for: 5m
        labels: { severity: page }
        annotations: { summary: Over a fifth of the open stores' machines are silent }

      - alert: SalonDrawOverdue
        expr: max(salon_draws_overdue) > 0
        for: 3d
        labels: { severity: ticket }
        annotations: { summary: A month ended three days ago and its draw has not run }
