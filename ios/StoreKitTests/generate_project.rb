# Writes build/StoreKitTests.xcodeproj. The tests have a project of their own, so that they need no
# pods and cannot break the app's build.
require 'xcodeproj'

IOS_DIRECTORY = File.expand_path('..', __dir__)
PROJECT_PATH = File.expand_path('../build/StoreKitTests.xcodeproj', IOS_DIRECTORY)
TEST_SOURCES = %w[
  Pegboard/Modules/UnlockProduct.swift
  Shared/Log.swift
  Shared/UnlockEntitlement.swift
  StoreKitTests/UnlockProductTests.swift
].freeze
CONFIGURATION_FILE = 'Pegboard/Pegboard.storekit'.freeze

def reference_files(project, paths)
  paths.map { |path| project.new_file(File.join(IOS_DIRECTORY, path)) }
end

def add_target(project, type, name, sources, settings)
  target = project.new_target(type, name, :ios, '18.0', nil, :swift)
  # The default entry has the path of one SDK version, and Swift links Foundation by itself.
  target.frameworks_build_phase.clear
  target.add_file_references(reference_files(project, sources))
  target.build_configurations.each do |configuration|
    configuration.build_settings.merge!(
      'GENERATE_INFOPLIST_FILE' => 'YES',
      'PRODUCT_BUNDLE_IDENTIFIER' => "app.pegboard.launcher.#{name}",
      'CURRENT_PROJECT_VERSION' => '1',
      'MARKETING_VERSION' => '1.0',
      **settings
    )
  end
  target
end

def link_widget_core(project, target)
  package = project.new(Xcodeproj::Project::Object::XCLocalSwiftPackageReference)
  package.relative_path = '../ios/WidgetCore'
  project.root_object.package_references << package

  library = project.new(Xcodeproj::Project::Object::XCSwiftPackageProductDependency)
  library.product_name = 'WidgetCore'
  target.package_product_dependencies << library

  build_file = project.new(Xcodeproj::Project::Object::PBXBuildFile)
  build_file.product_ref = library
  target.frameworks_build_phase.files << build_file
end

# Local package references need object version 60.
project = Xcodeproj::Project.new(PROJECT_PATH, false, 60)
host = add_target(
  project, :application, 'TestHost', ['StoreKitTests/TestHostApp.swift'],
  { 'INFOPLIST_KEY_UIApplicationSceneManifest_Generation' => 'YES' }
)
tests = add_target(
  project, :unit_test_bundle, 'StoreKitTests', TEST_SOURCES,
  { 'TEST_HOST' => '$(BUILT_PRODUCTS_DIR)/TestHost.app/TestHost' }
)
tests.add_dependency(host)
tests.add_resources(reference_files(project, [CONFIGURATION_FILE]))
link_widget_core(project, tests)
project.save

scheme = Xcodeproj::XCScheme.new
scheme.configure_with_targets(host, tests)
scheme.save_as(PROJECT_PATH, 'StoreKitTests')
