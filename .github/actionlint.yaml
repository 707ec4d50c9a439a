self-hosted-runner:
  # GitHub hosts this image, but actionlint does not know its label.
  labels: [xcode-27]
