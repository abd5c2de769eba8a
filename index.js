// Gradle and Xcode look for this file name.
import './App/main.native';
