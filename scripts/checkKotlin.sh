#!/usr/bin/env bash
# Lints all Kotlin, then compiles the Android-free `logic` package and runs its JUnit tests.
# Needs kotlinc, ktlint and java on PATH. JUNIT_CLASSPATH defaults to Debian's junit4 package.
set -euo pipefail

cd "$(dirname "$0")/../modules/wayflare-android/android"

junit_classpath=${JUNIT_CLASSPATH:-/usr/share/java/junit4.jar:/usr/share/java/hamcrest.jar}
package_name=app.wayflare.android.logic
package_path=${package_name//.//}
output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

ktlint --relative "src/**/*.kt"

# React Native builds the app with Kotlin 2.1.
kotlinc -language-version 2.1 -api-version 2.1 -Werror -include-runtime \
  -classpath "$junit_classpath" -d "$output_directory/tests.jar" \
  "src/main/java/$package_path" "src/test/java/$package_path"

test_classes=()
for test_file in "src/test/java/$package_path"/*Test.kt; do
  test_classes+=("$package_name.$(basename "$test_file" .kt)")
done
java -classpath "$output_directory/tests.jar:$junit_classpath" org.junit.runner.JUnitCore "${test_classes[@]}"
