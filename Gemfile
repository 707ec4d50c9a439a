source 'https://rubygems.org'

ruby '>= 2.6.10'

# The excluded versions break React Native builds.
gem 'cocoapods', '>= 1.13', '!= 1.15.0', '!= 1.15.1'
gem 'activesupport', '>= 6.1.7.5', '!= 7.1.0'
gem 'concurrent-ruby', '< 1.3.4'
# CocoaPods needs Active Support 7 or older, which passes an option that json 3 rejects.
gem 'json', '~> 2.1'
# The project's local Swift package reference needs 1.23.
gem 'xcodeproj', '>= 1.23.0', '< 1.26.0'

# Ruby 3.4 removed these from the standard library.
gem 'benchmark'
gem 'bigdecimal'
gem 'logger'
gem 'mutex_m'
gem 'nkf'
