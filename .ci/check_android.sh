#!/usr/bin/env bash
# Compiles and tests widgetcore, and lints every Kotlin and XML file. Needs no Android SDK.
# Requires kotlin and ktlint in the conda environment at CONDA_TOOLS, and Debian's junit4,
# libgoogle-gson-java and libxml2-utils.
set -euo pipefail
cd "$(dirname "$0")/.."

conda_tools=${CONDA_TOOLS:-/var/cache/pegboard/conda}
library_path=/usr/share/java/gson.jar:/usr/share/java/junit4.jar:/usr/share/java/hamcrest.jar
library_path+=:$conda_tools/libexec/kotlin/lib/kotlinx-coroutines-core-jvm.jar
output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

run_tool() {
  micromamba run -p "$conda_tools" "$@"
}

# Kotlin 2.1 is the Gradle build's version; Java 8 is the class library of minSdk 26.
run_tool kotlinc android/widgetcore/src -Werror -language-version 2.1 -api-version 2.1 -Xjdk-release=8 \
  -classpath "$library_path" -include-runtime -d "$output_directory/widgetcore.jar"

mapfile -t test_classes < <(find android/widgetcore/src/test/kotlin -name '*Test.kt' -printf '%P\n' | sed 's/\.kt$//; s|/|.|g')
# A non-English locale exposes formatting that depends on the device's locale.
run_tool java -Duser.language=tr -Duser.country=TR \
  -classpath "$output_directory/widgetcore.jar:$library_path:fixtures" org.junit.runner.JUnitCore "${test_classes[@]}"

run_tool ktlint --relative 'android/*/src/**/*.kt' 'android/widgetcore/benchmark/*.kt'
find android/app/src -name '*.xml' -exec xmllint --noout {} +
